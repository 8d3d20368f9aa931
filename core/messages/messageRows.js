import { countCalendarDays } from "@core/i18n/format";
import { HOUR_MS } from "@pleins-phares/functions/domain/durations";

function startsSection(message, previousMessage) {
  return (
    !previousMessage ||
    message.created_at - previousMessage.created_at > HOUR_MS ||
    countCalendarDays(message.created_at, previousMessage.created_at) > 0
  );
}

function getDeliveryStatus(message, otherReadAt) {
  return message.status ?? (message.created_at <= otherReadAt ? "seen" : "sent");
}

/**
 * Describes how each of `messages`, newest first, is laid out. `deliveryStatus` is "sending", "sent", "seen" or
 * "failed" on the user's newest message and on every failed one, and null elsewhere.
 */
export function buildMessageRows(messages, { userId, otherReadAt = 0 }) {
  const newestOwnMessage = messages.find((message) => message.sender_id === userId && message.status !== "failed");
  return messages.map((message, index) => {
    const previousMessage = messages[index + 1];
    const hasStatus = message === newestOwnMessage || message.status === "failed";
    return {
      message,
      isOwn: message.sender_id === userId,
      hasSeparator: startsSection(message, previousMessage),
      isFirstOfSender: previousMessage?.sender_id !== message.sender_id,
      deliveryStatus: hasStatus ? getDeliveryStatus(message, otherReadAt) : null,
    };
  });
}
