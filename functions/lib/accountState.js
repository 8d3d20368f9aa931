import { CommandError } from "./CommandError.js";

function getAccountState(user) {
  if (!user) {
    return "profile_missing";
  }
  if (user.deleted_at) {
    return "account_deleted";
  }
  return user.is_suspended ? "account_suspended" : "active";
}

/** Refuses with the state of the caller's profile `user` as the reason, unless it is one of `allowedStates`. */
export function assertAccountState(user, allowedStates) {
  const state = getAccountState(user);
  if (!allowedStates.includes(state)) {
    throw new CommandError(state, `the caller's account state ${state} is not in allowedStates ${allowedStates}`);
  }
}

/**
 * A command that publishes calls this on the profile read in its transaction. A simultaneous suspension or deletion
 * then either refuses the command, or commits after it and finds the new content.
 */
export function assertAccountActive(user) {
  assertAccountState(user, ["active"]);
}
