const REASONS_BY_FIREBASE_CODE = {
  unavailable: "offline",
  "permission-denied": "forbidden",
  "auth/network-request-failed": "offline",
  "auth/invalid-credential": "credentials_invalid",
  "auth/user-not-found": "credentials_invalid",
  "auth/wrong-password": "credentials_invalid",
  "auth/invalid-email": "email_invalid",
  "auth/email-already-in-use": "email_taken",
  "auth/weak-password": "password_too_short",
  "auth/too-many-requests": "rate_limited",
  "auth/user-disabled": "account_suspended",
  "auth/user-token-expired": "session_revoked",
  "functions/deadline-exceeded": "timeout",
  "functions/unauthenticated": "unauthenticated",
  // The Functions SDK reports a failed request and a server crash with the same code.
  "functions/internal": "server_unreachable",
  "functions/unavailable": "server_unreachable",
  "functions/resource-exhausted": "server_unreachable",
};

const TRANSIENT_REASONS = [
  "offline",
  "timeout",
  "server_unreachable",
  "rate_limited",
  "unauthenticated",
  "account_mismatch",
];

/** An expected failure. `reason` is a key of the `errors` translations. */
export class AppError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.reason = reason;
  }
}

/** Returns the `reason` of an AppError, of a refused command or of a Firebase SDK error. */
export function getErrorReason(error) {
  return error.reason ?? error.details?.reason ?? REASONS_BY_FIREBASE_CODE[error.code] ?? "unknown";
}

/** Tells whether the same request can succeed later. */
export function isTransientError(error) {
  return TRANSIENT_REASONS.includes(getErrorReason(error));
}
