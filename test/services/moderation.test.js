import { fetchCases, fetchDecisions, fetchPendingRequests } from "@core/moderation/service";
import { buildUser } from "../support/builders";
import { MODERATOR_CLAIMS } from "../support/moderationCommands";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

async function fetchIds(fetchPage, options = {}) {
  const { items } = await fetchPage(createServiceSession("alex", MODERATOR_CLAIMS), options);
  return items.map(({ id }) => id);
}

beforeEach(() =>
  writeDocuments({
    "users/alex": buildUser({ role: "moderator" }),
    "moderation_cases/older": { status: "open", owner_id: "lea", updated_at: new Date(1000) },
    "moderation_cases/newer": { status: "open", owner_id: "lea", updated_at: new Date(2000) },
    "moderation_cases/own": { status: "open", owner_id: "alex", updated_at: new Date(1500) },
    "moderation_cases/hidden": { status: "hidden", owner_id: "lea", updated_at: new Date(3000) },
    "certification_requests/max": { status: "pending", user_id: "max", created_at: new Date(1000) },
    "certification_requests/lea": { status: "pending", user_id: "lea", created_at: new Date(2000) },
    "certification_requests/tom": { status: "refused", user_id: "tom", created_at: new Date(3000) },
    "moderation_decisions/older": { subject_id: "alex", moderator_id: null, created_at: new Date(1000) },
    "moderation_decisions/newer": { subject_id: null, moderator_id: "alex", created_at: new Date(2000) },
  }),
);

test("the cases of a status about other users are listed newest first", async () => {
  expect(await fetchIds(fetchCases, { status: "open" })).toEqual(["newer", "older"]);
});

test("the cases continue after their cursor", async () => {
  expect(
    await fetchIds(fetchCases, { status: "open", cursor: { id: "newer", updated_at: 2000, owner_id: "lea" } }),
  ).toEqual(["older"]);
});

test("pending requests are listed oldest first", async () => {
  expect(await fetchIds(fetchPendingRequests)).toEqual(["max", "lea"]);
});

test("decisions are listed newest first", async () => {
  expect(await fetchIds(fetchDecisions)).toEqual(["newer", "older"]);
});
