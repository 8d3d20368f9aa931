import { FieldValue } from "firebase-admin/firestore";
import { isGatheringActive } from "../../domain/gatherings.js";
import { removePin, writePin } from "../../gatherings/mapIndex.js";
import { writeGatheringEvent } from "../../gatherings/writeGatheringEvent.js";

export const gatheringTarget = {
  ownerField: "organiser_id",

  getReference: ({ db }, { targetId }) => db.doc(`gatherings/${targetId}`),

  selectContent({ title, description, address, commune, announcements = [], cover_url }) {
    const paragraphs = [description, `${address}, ${commune}`, ...announcements.map(({ text }) => text)];
    return { title, text: paragraphs.filter(Boolean).join("\n"), image_urls: [cover_url].filter(Boolean) };
  },

  syncVisibility(context, transaction, gathering) {
    const { db, now } = context;
    transaction.update(db.doc(`users/${gathering.organiser_id}`), {
      gathering_count: FieldValue.increment(gathering.is_hidden ? -1 : 1),
    });
    if (!isGatheringActive(gathering, now)) {
      return;
    }
    if (gathering.is_hidden) {
      removePin(db, transaction, gathering);
      writeGatheringEvent(context, transaction, { gathering, type: "gathering_hidden" });
    } else {
      writePin(db, transaction, gathering);
      writeGatheringEvent(context, transaction, { gathering, type: "gathering_restored" });
    }
  },
};
