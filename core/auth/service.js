import { AppError, getErrorReason } from "@core/lib/errors";
import { sendRequest } from "@core/lib/network";
import { unregisterPushToken } from "@core/notifications/pushToken";
import * as sdk from "firebase/auth";
import { getRefreshToken, removeSavedAccount, saveRefreshToken } from "./savedAccounts";

const REVOCATION_CODES = ["TOKEN_EXPIRED", "USER_DISABLED", "USER_NOT_FOUND", "INVALID_REFRESH_TOKEN"];

export function signUp({ backend }, { email, password }) {
  return sendRequest(() => sdk.createUserWithEmailAndPassword(backend.auth, email, password));
}

export async function signIn({ backend }, { email, password }) {
  if (backend.auth.currentUser?.email === email) {
    throw new AppError("account_already_active", "email belongs to the active account");
  }
  return sendRequest(() => sdk.signInWithEmailAndPassword(backend.auth, email, password));
}

/** Succeeds for an unknown `email` too, so that the screen does not reveal who has an account. */
export async function sendPasswordReset({ backend }, { email, language }) {
  backend.auth.languageCode = language;
  try {
    await sendRequest(() => sdk.sendPasswordResetEmail(backend.auth, email));
  } catch (error) {
    if (error.code !== "auth/user-not-found") {
      throw error;
    }
  }
}

/** Signs the active account in again with `password`, which renews its ID token. Resolves to the Auth user. */
export async function confirmPassword({ backend }, password) {
  await sendRequest(() => backend.auth.authStateReady());
  const user = backend.auth.currentUser;
  const credential = sdk.EmailAuthProvider.credential(user.email, password);
  try {
    await sendRequest(() => sdk.reauthenticateWithCredential(user, credential));
    return user;
  } catch (error) {
    throw getErrorReason(error) === "credentials_invalid"
      ? new AppError("password_incorrect", `password of userId ${user.uid} was rejected`, { cause: error })
      : error;
  }
}

/** A password change revokes every refresh token of the account, so the saved one is replaced. */
export async function changePassword(services, { currentPassword, newPassword }) {
  const user = await confirmPassword(services, currentPassword);
  await sendRequest(() => sdk.updatePassword(user, newPassword));
  await saveRefreshToken(services, user.uid, user.refreshToken);
}

async function exchangeRefreshToken(backend, refreshToken) {
  const response = await fetch(backend.tokenUrl, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  }).catch((error) => {
    throw new AppError("offline", "the token endpoint is unreachable", { cause: error });
  });
  // A gateway error or a captive portal answers with HTML.
  const body = await response.json().catch((error) => {
    throw new AppError("server_unreachable", `the response with status ${response.status} is not JSON`, {
      cause: error,
    });
  });
  if (!response.ok) {
    const reason = REVOCATION_CODES.includes(body.error.message) ? "session_revoked" : "server_unreachable";
    throw new AppError(
      reason,
      `refreshToken was rejected with status ${response.status} and code ${body.error.message}`,
    );
  }
  return body.id_token;
}

/** Signs in to a saved account without its password. A revoked account is removed from the phone. */
export async function switchAccount(services, userId) {
  const { backend } = services;
  try {
    const { customToken } = await sendRequest(async () => {
      const idToken = await exchangeRefreshToken(backend, await getRefreshToken(services, userId));
      return backend.callFunction("createSessionToken", { idToken });
    });
    // A separate request, so that a customToken that arrives after the timeout switches nothing.
    await sendRequest(() => sdk.signInWithCustomToken(backend.auth, customToken));
  } catch (error) {
    if (getErrorReason(error) === "session_revoked") {
      await removeSavedAccount(services, userId);
    }
    throw error;
  }
}

/** Removes the active account from the phone without a request to the server. */
export async function signOutLocally(services, session) {
  session.storage.close();
  // The removal starts first: useActiveSession signs back in to an account that is still saved.
  await Promise.all([removeSavedAccount(services, session.userId), sdk.signOut(services.backend.auth)]);
  services.sharing.removeSharedFiles();
}

export async function signOut(services, session) {
  await unregisterPushToken(services, session);
  await signOutLocally(services, session);
}
