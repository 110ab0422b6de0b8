import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageAdapter } from './types';

const database = createAsyncStorage('jangbiro');

export const phoneStorage: StorageAdapter = {
  getItem: (key) => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: (key) => database.removeItem(key),
};
