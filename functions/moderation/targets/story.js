import { getStoryImageUrl } from "../../domain/stories.js";
import { assertStoryVisible } from "../../stories/assertStoryVisible.js";
import { rebuildStorySummaries } from "../../stories/rebuildStorySummaries.js";

export const storyTarget = {
  ownerField: "author_id",

  getReference: ({ db }, { targetId }) => db.doc(`stories/${targetId}`),

  assertVisible: assertStoryVisible,

  selectContent: (story) => ({
    title: story.overlay.text,
    text: story.caption,
    image_urls: [getStoryImageUrl(story)],
    video_url: story.media_type === "video" ? story.media_url : null,
  }),

  syncVisibility: (context, transaction, story) =>
    rebuildStorySummaries(context, transaction, story.author_id, [story]),
};
