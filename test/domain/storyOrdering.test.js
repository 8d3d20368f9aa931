import { buildStripEntries } from "@core/stories/ordering";
import { NOW } from "../support/builders";
import { buildStorySummary } from "../support/stories";

function listAuthorIds(summaries, overrides) {
  const viewer = { userId: "camille", friendIds: [], seenStoryIds: [], now: NOW.getTime(), ...overrides };
  return buildStripEntries(summaries, viewer).map((entry) => entry.author_id);
}

test("puts the user first, then friends even when seen, then others", () => {
  const summaries = [buildStorySummary("zoe"), buildStorySummary("lea"), buildStorySummary("camille")];

  expect(listAuthorIds(summaries, { friendIds: ["lea"], seenStoryIds: ["lea-1"] })).toEqual(["camille", "lea", "zoe"]);
});

test("puts unseen authors first within a group", () => {
  const summaries = [buildStorySummary("zoe", { ageHours: 1 }), buildStorySummary("max", { ageHours: 5 })];

  expect(listAuthorIds(summaries, { seenStoryIds: ["zoe-1"] })).toEqual(["max", "zoe"]);
});

test("puts the newest first among unseen authors", () => {
  const summaries = [buildStorySummary("max", { ageHours: 5 }), buildStorySummary("zoe", { ageHours: 1 })];

  expect(listAuthorIds(summaries)).toEqual(["zoe", "max"]);
});

test("keeps an unseen author of the next page after a seen one", () => {
  const summaries = [
    { ...buildStorySummary("zoe"), pageIndex: 0 },
    { ...buildStorySummary("max"), pageIndex: 1 },
  ];

  expect(listAuthorIds(summaries, { seenStoryIds: ["zoe-1"] })).toEqual(["zoe", "max"]);
});

test("lists once an author whose summary is on two pages", () => {
  const summaries = [
    { ...buildStorySummary("zoe"), pageIndex: 0 },
    { ...buildStorySummary("max"), pageIndex: 1 },
    { ...buildStorySummary("zoe", { ageHours: 5 }), pageIndex: 1 },
  ];

  expect(listAuthorIds(summaries)).toEqual(["zoe", "max"]);
});

test("leaves out a cached summary that is 24 hours old", () => {
  expect(listAuthorIds([buildStorySummary("zoe", { ageHours: 24 })])).toEqual([]);
});
