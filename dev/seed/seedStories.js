import { HOUR_MS, MINUTE_MS } from "../../functions/domain/durations.js";
import { MEDIA_KINDS_BY_AUDIENCE } from "../../functions/domain/stories.js";
import { maintainStories } from "../../functions/stories/maintainStories.js";
import { readArtwork } from "./createSeeder.js";
import { STORIES, VIEWER_HANDLES } from "./stories.js";

const VIEW_INTERVAL_MS = 18 * MINUTE_MS;

async function publishStory({ runCommand, uploadMedia }, plan) {
  const { storyId, handle, artwork, createdAt, audience = "public", caption = "", text = "", style = "accent" } = plan;
  const story = {
    audience,
    caption,
    overlay: { text, style, x: 0.5, y: 0.24 },
    linked_gathering_id: plan.gatheringId ?? null,
    linked_vehicle_id: plan.vehicleId ?? null,
    media_url: await uploadMedia(handle, MEDIA_KINDS_BY_AUDIENCE[audience], await readArtwork(artwork)),
    poster_url: null,
  };
  await runCommand(handle, "createStory", { storyId, story }, createdAt);
}

async function viewStory({ runCommand }, { storyId, createdAt }, viewerIndex) {
  const handle = VIEWER_HANDLES[viewerIndex];
  const viewedAt = new Date(createdAt.getTime() + (viewerIndex + 1) * VIEW_INTERVAL_MS);
  await runCommand(handle, "recordStoryView", { storyId }, viewedAt);
  if (viewerIndex % 3 === 0) {
    await runCommand(handle, "setReaction", { type: "story_like", targetId: storyId, isActive: true }, viewedAt);
  }
}

// One author's stories are published in turn, because they share their summaries.
async function seedAuthor(seeder, plans) {
  for (const plan of plans) {
    await publishStory(seeder, plan);
    await Promise.all(Array.from({ length: plan.viewerCount ?? 0 }, (value, index) => viewStory(seeder, plan, index)));
    if (plan.isSeen) {
      await seeder.runCommand("camille.flat", "recordStoryView", { storyId: plan.storyId });
    }
  }
}

export async function seedStories(seeder) {
  const plans = STORIES.map((story, index) => ({
    ...story,
    storyId: `seed-story-${index}`,
    createdAt: new Date(seeder.now - story.ageHours * HOUR_MS),
  }));
  const handles = [...new Set(plans.map(({ handle }) => handle))];
  const plansByAuthor = handles.map((handle) => plans.filter((plan) => plan.handle === handle));
  await Promise.all(plansByAuthor.map((authorPlans) => seedAuthor(seeder, authorPlans)));
  await maintainStories(seeder.context);
}
