export * from './metrics';
export * from './motion';
export * from './theme';
export * from './themes';
export * from './typography';
