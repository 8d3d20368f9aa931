import { buildCrossingsQuery, buildGroupMembersQuery } from "@core/crossings/service";
import { NOW } from "../support/builders";
import { generateUserIds, writeCrossings } from "../support/crossings";
import { createServiceSession } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

const YESTERDAY = new Date("2027-04-07T15:00:00Z");

let session;

/** Resolves to the items of each page of `query`. */
async function fetchPages(query) {
  const { pages } = await session.queryClient.fetchInfiniteQuery({ ...query, pages: Infinity });
  return pages.map(({ items }) => items);
}

beforeEach(async () => {
  session = createServiceSession("lea");
  await createUsers("lea", "max", "tom");
});

test("the list holds the person, the commune, the hour and the occurrence, newest first", async () => {
  await writeCrossings(["max"], { commune: "Anse", crossed_at: YESTERDAY });
  await writeCrossings(["max"]);

  expect(await fetchPages(buildCrossingsQuery(session))).toEqual([
    [
      { type: "user", user_id: "max", commune: "Lyon 2e", crossed_at: NOW.getTime(), occurrence_count: 2 },
      { type: "user", user_id: "max", commune: "Anse", crossed_at: YESTERDAY.getTime(), occurrence_count: 1 },
    ],
  ]);
});

test("the list omits the crossings of other pairs", async () => {
  await writeCrossings(["max"]);
  session = createServiceSession("tom");

  expect(await fetchPages(buildCrossingsQuery(session))).toEqual([[]]);
});

test("the list omits a crossing of 7 days ago before maintenance removes it", async () => {
  await writeCrossings(["max"], { crossed_at: new Date("2027-04-01T08:00:00Z") });

  expect(await fetchPages(buildCrossingsQuery(session))).toEqual([[]]);
});

test("the list omits a hidden account", async () => {
  await writeCrossings(["max", "tom"]);
  await writeDocuments({ "users/max": { is_hidden: true } });

  expect(await fetchPages(buildCrossingsQuery(session))).toMatchObject([[{ user_id: "tom" }]]);
});

test("a group larger than a page is one item with its full count", async () => {
  await writeCrossings(generateUserIds("rider", 42));
  await writeCrossings(["max"], { crossed_at: YESTERDAY });

  expect(await fetchPages(buildCrossingsQuery(session))).toMatchObject([
    [{ type: "group", user_count: 42 }],
    [{ user_id: "max" }],
  ]);
});

test("a group that starts at the end of a page moves whole to the next one", async () => {
  await writeCrossings(generateUserIds("rider", 28), { commune: "Anse" });
  await writeCrossings(generateUserIds("pilot", 6), { commune: "Tarare" });

  expect(await fetchPages(buildCrossingsQuery(session))).toMatchObject([[{ user_count: 28 }], [{ user_count: 6 }]]);
});

test("the members of a group come in pages of 50", async () => {
  const userIds = generateUserIds("rider", 52);
  await writeDocuments(Object.fromEntries(userIds.map((userId) => [`users/${userId}`, { is_hidden: false }])));
  await writeCrossings(userIds);
  await writeCrossings(["max"], { commune: "Anse" });

  const pages = await fetchPages(buildGroupMembersQuery(session, { crossed_at: NOW.getTime(), commune: "Lyon 2e" }));

  expect(pages.map((items) => items.length)).toEqual([50, 2]);
});
