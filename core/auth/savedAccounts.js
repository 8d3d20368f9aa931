// The accounts saved on this phone. Their profiles are in AsyncStorage and their refresh tokens in secure storage.
import { clearAccountStorage } from "@core/lib/accountStorage";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const MAX_SAVED_ACCOUNT_COUNT = 5;

/** `accounts` is ordered from the most recently used. */
export const useSavedAccountsStore = create(
  persist(() => ({ accounts: [], activeUserId: null }), {
    name: "savedAccounts",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getTokenKey(userId) {
  return `refresh_token.${userId}`;
}

export function getRefreshToken({ secureStorage }, userId) {
  return secureStorage.getItem(getTokenKey(userId));
}

export function saveRefreshToken({ secureStorage }, userId, refreshToken) {
  return secureStorage.setItem(getTokenKey(userId), refreshToken);
}

export function findSavedAccount(userId) {
  return useSavedAccountsStore.getState().accounts.find((account) => account.user_id === userId);
}

function listOtherAccounts(userId) {
  return useSavedAccountsStore.getState().accounts.filter((account) => account.user_id !== userId);
}

export async function saveAccount(services, { id, handle, display_name, avatar_url, certified }, refreshToken) {
  await saveRefreshToken(services, id, refreshToken);
  const account = { user_id: id, handle, display_name, avatar_url, certified, last_used_at: Date.now() };
  useSavedAccountsStore.setState({ accounts: [account, ...listOtherAccounts(id)] });
}

/** Deletes the entry, refresh token and cache of an account. */
export async function removeSavedAccount({ secureStorage }, userId) {
  useSavedAccountsStore.setState({ accounts: listOtherAccounts(userId) });
  await Promise.all([secureStorage.removeItem(getTokenKey(userId)), clearAccountStorage(userId)]);
}
