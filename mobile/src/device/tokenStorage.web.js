// A browser has no secure store. AsyncStorage uses localStorage, which the server's CSP protects.
export { default as tokenStorage } from '@react-native-async-storage/async-storage';
