import * as z from "zod";
import { idSchema } from "../domain/schemas/common.js";
import { assertAccountState } from "./accountState.js";
import { CommandError } from "./CommandError.js";
import { findDocument } from "./documents.js";
import { parseInput } from "./parseInput.js";
import { consumeRateLimit } from "./rateLimit.js";

const envelopeSchema = z.strictObject({ name: idSchema, userId: idSchema, input: z.unknown() });

/**
 * Authenticates, validates and rate-limits a callable `request`, then runs its handler.
 *
 * An entry of `commands` is `{ handler, schema, rateLimit, allowedAccountStates = ["active"] }`.
 * The handler receives `context` plus `userId`, `user` (the caller's profile) and `token` (its ID token claims).
 */
export async function executeCommand(commands, context, { auth, data }) {
  if (!auth) {
    throw new CommandError("unauthenticated", "request has no ID token");
  }
  const { name, userId, input } = parseInput(envelopeSchema, data);
  // The SDK attaches the token of whichever account is active, which can change while a request is being prepared.
  if (userId !== auth.uid) {
    throw new CommandError("account_mismatch", `userId ${userId} differs from the token's uid ${auth.uid}`);
  }
  if (!Object.hasOwn(commands, name)) {
    throw new CommandError("unknown_command", `command name ${name} is not registered`);
  }
  const { handler, schema, rateLimit, allowedAccountStates = ["active"] } = commands[name];
  const parsedInput = parseInput(schema, input);

  const [user] = await Promise.all([
    findDocument(context.db.doc(`users/${userId}`)),
    consumeRateLimit({ ...context, userId }, name, rateLimit),
  ]);
  assertAccountState(user, allowedAccountStates);
  return (await handler({ ...context, userId, user, token: auth.token }, parsedInput)) ?? null;
}
