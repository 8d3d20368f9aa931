import {
  listStoryMediaUrls,
  MAX_ACTIVE_STORY_COUNT,
  MEDIA_KINDS_BY_AUDIENCE,
  STORY_LIFETIME_MS,
} from "../domain/stories.js";
import { assertAccountActive } from "../lib/accountState.js";
import { assertOwner } from "../lib/assertOwner.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { rebuildStorySummaries } from "./rebuildStorySummaries.js";

async function assertLinkVisible(db, collection, linkedId) {
  if (!linkedId) {
    return;
  }
  const target = await findDocument(db.doc(`${collection}/${linkedId}`));
  if (!target || target.is_hidden) {
    throw new CommandError("story_link_unavailable", `linkedId ${linkedId} is not visible in collection ${collection}`);
  }
}

async function readMediaFields(context, transaction, input) {
  const [media, poster] = await getOwnMedia(context, transaction, {
    kind: MEDIA_KINDS_BY_AUDIENCE[input.audience],
    urls: listStoryMediaUrls(input),
  });
  const isPosterValid = media.mediaType === "video" ? poster?.mediaType === "image" : !poster;
  if (!isPosterValid) {
    throw new CommandError(
      "invalid_input",
      `poster_url ${input.poster_url} is invalid for mediaType ${media.mediaType}`,
    );
  }
  return { media_type: media.mediaType, duration_ms: media.durationMs };
}

function buildInitialFields({ userId, now }) {
  return {
    author_id: userId,
    view_count: 0,
    like_count: 0,
    is_hidden: false,
    is_expired: false,
    created_at: now,
    expires_at: new Date(now.getTime() + STORY_LIFETIME_MS),
  };
}

/** A retry after a lost response replaces the content, since the author may have changed the audience in between. */
export async function createStory(context, { storyId, story: input }) {
  const { db, userId } = context;
  const reference = db.doc(`stories/${storyId}`);
  await assertLinkVisible(db, "gatherings", input.linked_gathering_id);
  await assertLinkVisible(db, "vehicles", input.linked_vehicle_id);

  await db.runTransaction(async (transaction) => {
    assertAccountActive(await findDocument(db.doc(`users/${userId}`), transaction));
    const { id, ...previousFields } = (await findDocument(reference, transaction)) ?? buildInitialFields(context);
    assertOwner({ id, ...previousFields }, "author_id", userId);
    const story = { ...previousFields, ...input, ...(await readMediaFields(context, transaction, input)) };

    const activeStories = await rebuildStorySummaries(context, transaction, userId, [{ id: storyId, ...story }]);
    if (activeStories.length > MAX_ACTIVE_STORY_COUNT) {
      throw new CommandError(
        "story_limit_reached",
        `userId ${userId} exceeds MAX_ACTIVE_STORY_COUNT ${MAX_ACTIVE_STORY_COUNT}`,
        { maxCount: MAX_ACTIVE_STORY_COUNT },
      );
    }
    transaction.set(reference, story);
    updateMediaReferences(db, transaction, {
      reference,
      previousUrls: listStoryMediaUrls(previousFields),
      nextUrls: listStoryMediaUrls(story),
    });
  });
}
