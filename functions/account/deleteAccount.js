import { MINUTE_MS, SECOND_MS } from "../domain/durations.js";
import { CommandError } from "../lib/CommandError.js";
import { requestAccountDeletion } from "./requestAccountDeletion.js";

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

// Switching accounts renews auth_time without a password, so the provider is checked too.
function assertRecentPasswordSignIn({ token, now }) {
  const provider = token.firebase.sign_in_provider;
  const isRecent = now - token.auth_time * SECOND_MS <= MAX_AUTHENTICATION_AGE_MS;
  if (provider !== "password" || !isRecent) {
    throw new CommandError(
      "password_confirmation_required",
      `sign_in_provider ${provider} at auth_time ${token.auth_time} is not a recent password sign-in`,
    );
  }
}

export async function deleteAccount(context) {
  assertRecentPasswordSignIn(context);
  await requestAccountDeletion(context, context.userId);
}
