import { GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { DEFAULT_LANGUAGE } from "../domain/languages.js";
import { buildNotificationText } from "../domain/notificationText.js";
import { findDocument } from "../lib/documents.js";

/**
 * Records a notification for `recipientId` and pushes it, at most once per `id`. `path` is the link that a tap
 * opens. A push failure is logged and does not fail the caller.
 */
export async function sendNotification({ db, push, now }, recipientId, { id, type, params, path }) {
  try {
    await db.doc(`users/${recipientId}/notifications/${id}`).create({ type, params, path, created_at: now });
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return;
    }
    throw error;
  }
  try {
    const settings = await findDocument(db.doc(`users/${recipientId}/private/settings`));
    const text = buildNotificationText({ type, params }, settings?.language ?? DEFAULT_LANGUAGE);
    await push.send(recipientId, { ...text, data: { type, path, recipientId } });
  } catch (error) {
    logger.error(`push of type ${type} to recipientId ${recipientId} failed`, error);
  }
}
