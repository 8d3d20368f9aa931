import { createSeeder } from "./createSeeder.js";
import { seedCrossings } from "./seedCrossings.js";
import { seedFriendships } from "./seedFriendships.js";
import { seedGatherings } from "./seedGatherings.js";
import { seedListings } from "./seedListings.js";
import { seedMessages } from "./seedMessages.js";
import { seedModeration } from "./seedModeration.js";
import { seedStories } from "./seedStories.js";
import { seedUsers } from "./seedUsers.js";
import { seedVehicles } from "./seedVehicles.js";

/** Fills the emulators with a community dated from `context.now`, through the real command handlers. */
export async function seedDatabase(context) {
  const seeder = createSeeder(context);
  await seedUsers(seeder);
  await Promise.all([seedFriendships(seeder), seedGatherings(seeder)]);
  await seedVehicles(seeder);
  await seedListings(seeder);
  await Promise.all([seedStories(seeder), seedMessages(seeder), seedCrossings(seeder)]);
  await seedModeration(seeder);
}
