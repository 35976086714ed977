export * from './account';
export * from './catalog';
export * from './chart';
export * from './http';
export * from './setlist';
export * from './song';
export * from './sync';
export * from './user-data';
