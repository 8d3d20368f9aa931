import { HOUR_MS } from "../domain/durations.js";
import {
  listCrossingsSchema,
  listGroupMembersSchema,
  sendPingSchema,
  setCrossingsEnabledSchema,
} from "../domain/schemas/crossings.js";
import { listCrossings } from "./listCrossings.js";
import { listGroupMembers } from "./listGroupMembers.js";
import { sendPing } from "./sendPing.js";
import { setCrossingsEnabled } from "./setCrossingsEnabled.js";

const rateLimit = { maxCallCount: 300, windowMs: HOUR_MS };

export const crossingCommands = {
  setCrossingsEnabled: { handler: setCrossingsEnabled, schema: setCrossingsEnabledSchema, rateLimit },
  sendPing: { handler: sendPing, schema: sendPingSchema, rateLimit },
  listCrossings: { handler: listCrossings, schema: listCrossingsSchema, rateLimit },
  listGroupMembers: { handler: listGroupMembers, schema: listGroupMembersSchema, rateLimit },
};
