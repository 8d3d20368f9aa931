import * as logger from "firebase-functions/logger";
import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import { CATEGORIES_BY_TYPE, isPushEnabled } from "../domain/notifications.js";
import { buildNotificationText } from "../domain/notificationText.js";
import { findDocuments } from "../lib/documents.js";
import { truncateText } from "../lib/truncateText.js";

// APNs and FCM refuse a payload of more than 4 kB.
const MAX_BODY_LENGTH = 300;

/** Pushes `notification` in the recipient's language, unless its category is switched off. A failure is only logged. */
export async function sendPush({ db, push }, recipientId, notification) {
  const { type, path } = notification;
  const category = CATEGORIES_BY_TYPE[type];
  try {
    const [settings, preferences] = await findDocuments(db, [
      db.doc(`users/${recipientId}/private/settings`),
      db.doc(`users/${recipientId}/private/push_preferences`),
    ]);
    if (isPushEnabled(preferences, category)) {
      const { title, body } = buildNotificationText(notification, settings?.language ?? DEFAULT_LANGUAGE);
      await push.send(recipientId, {
        title,
        body: truncateText(body ?? "", MAX_BODY_LENGTH),
        category,
        data: { type, path, recipientId },
      });
    }
  } catch (error) {
    logger.error(`push of type ${type} to recipientId ${recipientId} failed`, error);
  }
}
