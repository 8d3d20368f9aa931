import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";
import { buildStory, buildStorySummary } from "../support/stories";

// lea is the author, max her friend and zoe a stranger.
beforeEach(() =>
  writeDocuments({
    "users/lea/indexes/relations": { friend_ids: ["max"] },
    "users/max/indexes/relations": { friend_ids: ["lea"] },
    "users/zoe/indexes/relations": { friend_ids: [] },
    "stories/public": buildStory(),
    "stories/friends": buildStory({ audience: "friends" }),
    "stories/expired": buildStory({ is_expired: true }),
    "stories/hidden": buildStory({ is_hidden: true }),
    "story_summaries/lea_friends": buildStorySummary("lea", { audience: "friends" }),
  }),
);

function listFriendSummaries(userId) {
  return getFirestoreAs(userId)
    .collection("story_summaries")
    .where("audience", "==", "friends")
    .where("author_id", "in", ["lea"])
    .limit(20)
    .get();
}

test.each([
  ["zoe", "public"],
  ["max", "friends"],
  ["lea", "friends"],
  ["lea", "expired"],
])("%s can read the %s story", (userId, storyId) =>
  assertSucceeds(getFirestoreAs(userId).doc(`stories/${storyId}`).get()),
);

test.each([
  [null, "public"],
  ["zoe", "friends"],
  ["max", "expired"],
  ["max", "hidden"],
])("%s cannot read the %s story", (userId, storyId) =>
  assertFails(getFirestoreAs(userId).doc(`stories/${storyId}`).get()),
);

test("a query that could return a stranger's friends-only stories is denied", () =>
  assertFails(
    getFirestoreAs("zoe")
      .collection("stories")
      .where("author_id", "==", "lea")
      .where("is_hidden", "==", false)
      .where("is_expired", "==", false)
      .limit(20)
      .get(),
  ));

test("a friend can list the friends summary", () => assertSucceeds(listFriendSummaries("max")));

test("a stranger cannot list the friends summary", () => assertFails(listFriendSummaries("zoe")));

test("a query of summaries without a limit is denied", () =>
  assertFails(getFirestoreAs("max").collection("story_summaries").where("audience", "==", "public").get()));

describe.each(["stories/public/views", "stories/public/likes"])("%s", (path) => {
  test("is readable by the author", () => assertSucceeds(getFirestoreAs("lea").collection(path).limit(20).get()));

  test("is not readable by a friend", () => assertFails(getFirestoreAs("max").collection(path).limit(20).get()));
});

describe.each([
  "stories/public",
  "stories/public/views/max",
  "stories/public/likes/max",
  "story_summaries/lea_friends",
])("%s", (path) => {
  test.each(["lea", "max"])("is not writable by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc(path).set({ view_count: 99 }, { merge: true })),
  );
});
