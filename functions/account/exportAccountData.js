import { buildUserCrossingsQuery, buildUserPingsQuery } from "../crossings/queries.js";
import { getRelationsReference } from "../friends/relations.js";
import { findDocument } from "../lib/documents.js";
import { listMatches, mapMatches } from "../lib/queries.js";
import { createReadableUrl } from "../media/hiddenMedia.js";
import { listModerationData } from "../moderation/userData.js";
import {
  buildConversationQuery,
  buildInteractionQuery,
  buildOwnedQuery,
  buildSentMessageQuery,
  INTERACTION_SUBCOLLECTIONS,
} from "./userQueries.js";

const JSON_INDENT_WIDTH = 2;

// `excluded_user_ids` would reveal who blocked the caller.
async function readRelations({ db, userId }) {
  const { id, excluded_user_ids, ...relations } = await findDocument(getRelationsReference(db, userId));
  return relations;
}

async function listInteractions({ db, userId }) {
  const lists = await Promise.all(
    INTERACTION_SUBCOLLECTIONS.map((subcollection) =>
      mapMatches(buildInteractionQuery(db, subcollection, userId), (snapshot) => ({
        type: subcollection,
        target: snapshot.ref.parent.parent.path,
        created_at: snapshot.get("created_at").toDate(),
      })),
    ),
  );
  return lists.flat();
}

function listConversations({ db, userId }) {
  return mapMatches(buildConversationQuery(db, userId), async (snapshot) => {
    const messages = await listMatches(buildSentMessageQuery(snapshot.ref, userId));
    return {
      other_user_id: snapshot.get("participant_ids").find((id) => id !== userId),
      sent_messages: messages.sort((first, second) => first.created_at - second.created_at),
    };
  });
}

async function listMedia(context) {
  const uploads = await listMatches(buildOwnedQuery(context.db, "media", context.userId));
  return Promise.all(
    uploads
      .filter(({ result }) => result)
      .map(async (media) => ({
        id: media.id,
        kind: media.kind,
        created_at: media.created_at,
        download_url: await createReadableUrl(context, media.result.url),
      })),
  );
}

// A push token is a credential, and the file may be shared.
async function listDevices({ db, userId }) {
  const pushTokens = await listMatches(buildOwnedQuery(db, "push_tokens", userId));
  return pushTokens.map(({ platform, updated_at }) => ({ platform, updated_at }));
}

const READERS_BY_SECTION = {
  settings: ({ db, userId }) => listMatches(db.collection(`users/${userId}/private`)),
  relations: readRelations,
  gatherings: ({ db, userId }) => listMatches(buildOwnedQuery(db, "gatherings", userId)),
  vehicles: ({ db, userId }) => listMatches(buildOwnedQuery(db, "vehicles", userId)),
  listings: ({ db, userId }) => listMatches(buildOwnedQuery(db, "listings", userId)),
  stories: ({ db, userId }) => listMatches(buildOwnedQuery(db, "stories", userId)),
  interactions: listInteractions,
  conversations: listConversations,
  notifications: ({ db, userId }) => listMatches(db.collection(`users/${userId}/notifications`)),
  pings: ({ db, userId }) => listMatches(buildUserPingsQuery(db, userId)),
  crossings: ({ db, userId }) => listMatches(buildUserCrossingsQuery(db, userId)),
  devices: listDevices,
  media: listMedia,
};

/** Returns the caller's data as `{ json }`. It is serialized here because the callable protocol cannot encode a Date. */
export async function exportAccountData(context) {
  const { now, token, user } = context;
  const sections = await Promise.all(
    Object.entries(READERS_BY_SECTION).map(async ([name, readSection]) => [name, await readSection(context)]),
  );
  const data = {
    exported_at: now,
    email: token.email,
    profile: user,
    ...Object.fromEntries(sections),
    ...(await listModerationData(context, user.id)),
  };
  return { json: JSON.stringify(data, null, JSON_INDENT_WIDTH) };
}
