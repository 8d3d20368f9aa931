import { HOUR_MS } from "../domain/durations.js";
import { emptySchema } from "../domain/schemas/common.js";
import { deleteAccount } from "./deleteAccount.js";
import { exportAccountData } from "./exportAccountData.js";

const rateLimit = { maxCallCount: 5, windowMs: HOUR_MS };

// A suspension does not remove the rights of access and erasure.
export const accountCommands = {
  exportAccountData: {
    handler: exportAccountData,
    schema: emptySchema,
    rateLimit,
    allowedAccountStates: ["active", "account_suspended"],
  },
  deleteAccount: {
    handler: deleteAccount,
    schema: emptySchema,
    rateLimit,
    allowedAccountStates: ["active", "account_suspended", "account_deleted"],
  },
};
