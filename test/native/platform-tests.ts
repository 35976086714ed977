import { Platform } from 'react-native';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
export const testOnIos = Platform.OS === 'ios' ? test : test.skip;
