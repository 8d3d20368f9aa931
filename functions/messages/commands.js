import { MINUTE_MS } from "../domain/durations.js";
import { markConversationReadSchema, sendMessageSchema, signMessageMediaSchema } from "../domain/schemas/messages.js";
import { markConversationRead } from "./markConversationRead.js";
import { sendMessage } from "./sendMessage.js";
import { signMessageMedia } from "./signMessageMedia.js";

const rateLimit = { maxCallCount: 60, windowMs: MINUTE_MS };

export const messageCommands = {
  sendMessage: { handler: sendMessage, schema: sendMessageSchema, rateLimit },
  markConversationRead: { handler: markConversationRead, schema: markConversationReadSchema, rateLimit },
  signMessageMedia: { handler: signMessageMedia, schema: signMessageMediaSchema, rateLimit },
};
