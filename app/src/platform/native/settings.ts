import type { KeyValueStore } from '@keepsake/core/ports/device';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const settings: KeyValueStore = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, value) => AsyncStorage.setItem(name, value),
  remove: (name) => AsyncStorage.removeItem(name),
};
