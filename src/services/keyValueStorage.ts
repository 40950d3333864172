import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** One transaction on Android. On iOS a failure can leave some of `entries` written. */
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;
