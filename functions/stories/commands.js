import { HOUR_MS, MINUTE_MS } from "../domain/durations.js";
import { createStorySchema, signStoryMediaSchema, storyIdSchema } from "../domain/schemas/stories.js";
import { createStory } from "./createStory.js";
import { deleteStory } from "./deleteStory.js";
import { recordStoryView } from "./recordStoryView.js";
import { signStoryMedia } from "./signStoryMedia.js";

const authorRateLimit = { maxCallCount: 60, windowMs: HOUR_MS };
const viewerRateLimit = { maxCallCount: 240, windowMs: MINUTE_MS };

export const storyCommands = {
  createStory: { handler: createStory, schema: createStorySchema, rateLimit: authorRateLimit },
  deleteStory: { handler: deleteStory, schema: storyIdSchema, rateLimit: authorRateLimit },
  recordStoryView: { handler: recordStoryView, schema: storyIdSchema, rateLimit: viewerRateLimit },
  signStoryMedia: { handler: signStoryMedia, schema: signStoryMediaSchema, rateLimit: viewerRateLimit },
};
