// Browsers have no keychain. AsyncStorage uses localStorage, which all tabs of the origin share.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
