import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Returns a string store with `getMany`, `setMany`, `removeMany` and `getAllKeys`. `setMany` is atomic. */
export function createStorage() {
  return createAsyncStorage('semblante');
}
