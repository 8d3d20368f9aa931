import { HOUR_MS } from "../../functions/domain/durations.js";
import { setRole } from "../../functions/moderation/setRole.js";
import { maintainStories } from "../../functions/stories/maintainStories.js";
import { getTestEmail, getTestUserId, MODERATOR_HANDLE, TEST_PASSWORD } from "../testLogins.js";
import { readArtwork } from "./createSeeder.js";
import { CASES, CERTIFICATION_REQUESTS, MODERATION_USERS } from "./moderation.js";
import { seedReportedContent } from "./seedReportedContent.js";

const ROLE_AGE_HOURS = 500;

function subtractHours(instant, hourCount) {
  return new Date(instant - hourCount * HOUR_MS);
}

async function seedAccount({ context, runCommand }, { handle, name, bio, dept }) {
  await context.auth.createUser({ uid: getTestUserId(handle), email: getTestEmail(handle), password: TEST_PASSWORD });
  await runCommand(handle, "createProfile", { display_name: name, handle, language: "fr", hasAcceptedTerms: true });
  await runCommand(handle, "updateProfile", { bio, home_dept: dept });
}

async function seedCase({ context, now, runCommand }, { target, ageHours, reports, decision }) {
  for (const [index, [handle, reason, details]] of reports.entries()) {
    const reportedAt = subtractHours(now, ageHours + reports.length - 1 - index);
    await runCommand(handle, "createReport", { ...target, reason, details }, reportedAt);
  }
  if (decision) {
    const cases = await context.db.collection("moderation_cases").where("target_id", "==", target.targetId).get();
    const input = { ...decision, caseId: cases.docs[0].id };
    await runCommand(MODERATOR_HANDLE, "decideCase", input, subtractHours(now, ageHours - 1));
  }
}

async function seedRequest({ now, runCommand, uploadMedia }, { handle, ageHours, reason, proofArtwork, decision }) {
  const proofUrl = proofArtwork
    ? await uploadMedia(handle, "certification_proof", await readArtwork(proofArtwork))
    : null;
  const request = { requestId: "seed-request", reason, proofUrl };
  await runCommand(handle, "requestCertification", request, subtractHours(now, ageHours));
  if (decision) {
    const input = { ...decision, applicantId: getTestUserId(handle) };
    await runCommand(MODERATOR_HANDLE, "decideCertification", input, subtractHours(now, ageHours - 1));
  }
}

export async function seedModeration(seeder) {
  const operatorContext = { ...seeder.context, userId: null, now: subtractHours(seeder.now, ROLE_AGE_HOURS) };
  await Promise.all(MODERATION_USERS.map((user) => seedAccount(seeder, user)));
  await setRole(operatorContext, { otherUserId: getTestUserId(MODERATOR_HANDLE), role: "moderator" });
  await Promise.all([seedReportedContent(seeder), ...CERTIFICATION_REQUESTS.map((plan) => seedRequest(seeder, plan))]);
  // In order, because a suspension hides content that an earlier case reports.
  for (const plan of CASES) {
    await seedCase(seeder, plan);
  }
  await maintainStories(seeder.context);
}
