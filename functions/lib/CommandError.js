import { HttpsError } from "firebase-functions/https";

/** A refusal. `reason` is a stable key that the app translates, with `params` interpolated into the text. */
export class CommandError extends HttpsError {
  constructor(reason, message, params = {}) {
    super("failed-precondition", message, { reason, params });
    this.reason = reason;
  }
}
