import * as z from "zod";
import { CommandError } from "../lib/CommandError.js";
import { parseInput } from "../lib/parseInput.js";

const MAX_ID_TOKEN_LENGTH = 4096;
const REASONS_BY_AUTH_CODE = {
  "auth/id-token-revoked": "session_revoked",
  "auth/user-disabled": "session_revoked",
  "auth/user-not-found": "session_revoked",
  "auth/id-token-expired": "unauthenticated",
  "auth/argument-error": "unauthenticated",
};

const inputSchema = z.strictObject({ idToken: z.string().max(MAX_ID_TOKEN_LENGTH) });

/** Exchanges a saved account's ID token for a custom token: the client SDK cannot sign in with a refresh token. */
export async function createSessionToken({ auth }, input) {
  const { idToken } = parseInput(inputSchema, input);
  try {
    const { uid } = await auth.verifyIdToken(idToken, true);
    return { customToken: await auth.createCustomToken(uid) };
  } catch (error) {
    const reason = REASONS_BY_AUTH_CODE[error.code];
    throw reason ? new CommandError(reason, `idToken was rejected with code ${error.code}`) : error;
  }
}
