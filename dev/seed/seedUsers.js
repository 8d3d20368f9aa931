import { getTestEmail, getTestUserId, TEST_PASSWORD } from "../testLogins.js";
import { USERS } from "./users.js";

async function seedUser({ context, runCommand }, { handle, name }) {
  await context.auth.createUser({ uid: getTestUserId(handle), email: getTestEmail(handle), password: TEST_PASSWORD });
  await runCommand(handle, "createProfile", { display_name: name, handle, language: "fr", hasAcceptedTerms: true });
}

export function seedUsers(seeder) {
  return Promise.all(USERS.map((user) => seedUser(seeder, user)));
}
