import { createSeeder } from "./createSeeder.js";
import { seedGatherings } from "./seedGatherings.js";
import { seedUsers } from "./seedUsers.js";

/** Fills the emulators with a community dated from `context.now`, through the real command handlers. */
export async function seedDatabase(context) {
  const seeder = createSeeder(context);
  await seedUsers(seeder);
  await seedGatherings(seeder);
}
