/** Where records are kept: `getItem`, `setItem`, `removeItem`, `multiGet` and `getAllKeys`. */
export { default as keyValue } from '@react-native-async-storage/async-storage';
