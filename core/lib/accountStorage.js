import AsyncStorage from "@react-native-async-storage/async-storage";

function getKeyPrefix(userId) {
  return `account:${userId}:`;
}

/** Returns one account's part of AsyncStorage. After `close`, writes are dropped: a late one would outlive sign-out. */
export function createAccountStorage(userId) {
  const prefix = getKeyPrefix(userId);
  let isClosed = false;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isClosed) {
        await AsyncStorage.setItem(prefix + key, value);
      }
    },
    close() {
      isClosed = true;
    },
  };
}

export async function clearAccountStorage(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
