import * as SecureStore from "expo-secure-store";

// SecureStore accepts only letters, digits, ".", "-" and "_" in a key; Firebase Auth's keys contain ":" and "[".
function sanitizeKey(key) {
  return key.replace(/[^\w.-]/g, "_");
}

export function getItem(key) {
  return SecureStore.getItemAsync(sanitizeKey(key));
}

export function setItem(key, value) {
  // A Live Activity push launches the app while the phone is locked.
  return SecureStore.setItemAsync(sanitizeKey(key), value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function removeItem(key) {
  return SecureStore.deleteItemAsync(sanitizeKey(key));
}
