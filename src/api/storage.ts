import AsyncStorage from '@react-native-async-storage/async-storage';
import {clearFiles} from '../device/files';

// The version in these keys changes only with a migration of what is stored under them.
const DEVICE_PREFIX = 'v1/device/';
const USER_PREFIX = 'v1/user/';
const OWNER_KEY = `${USER_PREFIX}owner`;

function jsonStorage(prefix: string, mayWrite: () => boolean) {
  const text = {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    async setItem(key: string, value: string): Promise<void> {
      if (mayWrite()) {
        await AsyncStorage.setItem(prefix + key, value);
      }
    },
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
  };
  return {
    text,
    read: async <Value>(key: string): Promise<Value | null> =>
      JSON.parse((await text.getItem(key)) ?? 'null'),
    write: (key: string, value: unknown) => text.setItem(key, JSON.stringify(value)),
    remove: text.removeItem,
  };
}

export type Storage = ReturnType<typeof jsonStorage>;

/** For what belongs to the phone and outlives a sign-out, such as the theme. */
export const deviceStorage = jsonStorage(DEVICE_PREFIX, () => true);

let owner: string | null = null;

/** One user's data. A reply that lands after their sign-out is not written. */
export const storageOf = (userId: string): Storage =>
  jsonStorage(`${USER_PREFIX}${userId}/`, () => owner === userId);

/** The user whose data is on this phone. */
export async function loadOwner(): Promise<string | null> {
  owner = await AsyncStorage.getItem(OWNER_KEY);
  return owner;
}

/** Hands the phone to this user, or to no one, wiping all that anyone else left. */
export async function setOwner(userId: string | null): Promise<void> {
  if (userId !== null && userId === owner) {
    return;
  }
  owner = userId;
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.startsWith(USER_PREFIX)));
  await clearFiles();
  if (userId) {
    await AsyncStorage.setItem(OWNER_KEY, userId);
  }
}
