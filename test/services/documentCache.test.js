import { buildPagedQuery, fetchDocuments, updateCachedDocument } from "@core/lib/queryClient";
import { InfiniteQueryObserver } from "@tanstack/react-query";
import { buildUser } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

const STALE_TIME_MS = 600_000;

let session;

beforeEach(async () => {
  await writeDocuments({
    "users/lea": buildUser({ handle: "lea.desmo" }),
    "users/tom": buildUser({ handle: "tom.gti" }),
    "users/hidden": buildUser({ is_hidden: true }),
  });
  session = createServiceSession("max");
  jest.spyOn(session.database, "getPage");
  jest.spyOn(session.database, "getDocument");
});

describe("fetchDocuments", () => {
  test("returns the documents in the order of the ids", async () => {
    expect(await fetchDocuments(session, "users", ["tom", "lea"])).toMatchObject([{ id: "tom" }, { id: "lea" }]);
  });

  test("sends one request for several ids", async () => {
    await fetchDocuments(session, "users", ["tom", "lea"]);

    expect(session.database.getPage).toHaveBeenCalledTimes(1);
    expect(session.database.getDocument).not.toHaveBeenCalled();
  });

  test.each(["hidden", "missing"])("returns null for a %s document, and still the others", async (removedId) => {
    expect(await fetchDocuments(session, "users", [removedId, "lea"])).toMatchObject([null, { id: "lea" }]);
  });

  test("reads more ids than one filter accepts", async () => {
    const ids = Array.from({ length: 31 }, (value, index) => `user${index}`);
    await writeDocuments(Object.fromEntries(ids.map((id) => [`users/${id}`, buildUser()])));

    expect(await fetchDocuments(session, "users", ids)).not.toContain(null);
  });

  test("does not read a fresh document again", async () => {
    await fetchDocuments(session, "users", ["lea"], STALE_TIME_MS);

    await fetchDocuments(session, "users", ["lea"], STALE_TIME_MS);

    expect(session.database.getPage).toHaveBeenCalledTimes(1);
  });

  test("reads a document again after staleTimeMs", async () => {
    const updatedAt = Date.now() - STALE_TIME_MS;
    session.queryClient.setQueryData(["users", "document", "lea"], { handle: "outdated" }, { updatedAt });

    expect(await fetchDocuments(session, "users", ["lea"], STALE_TIME_MS)).toMatchObject([{ handle: "lea.desmo" }]);
  });

  test("reads an invalidated document again", async () => {
    await fetchDocuments(session, "users", ["lea"], STALE_TIME_MS);
    await writeDocuments({ "users/lea": buildUser({ handle: "lea.v4" }) });
    await session.queryClient.invalidateQueries({ queryKey: ["users"] });

    expect(await fetchDocuments(session, "users", ["lea"], STALE_TIME_MS)).toMatchObject([{ handle: "lea.v4" }]);
  });
});

test("a cached update survives the page that was loading when it was made", async () => {
  const fetchPage = (cursor) =>
    session.database.getPage({
      path: "users",
      filters: [["is_hidden", "==", false]],
      order: [["handle", "asc"]],
      limit: 1,
      cursor,
    });
  const list = new InfiniteQueryObserver(session.queryClient, buildPagedQuery({ queryKey: ["users"], fetchPage }));
  await list.refetch();
  const nextPage = list.fetchNextPage();

  updateCachedDocument(session.queryClient, "users", "lea", { friend_count: 7 });
  await nextPage;

  expect(session.queryClient.getQueryData(["users"]).pages[0].items).toMatchObject([{ id: "lea", friend_count: 7 }]);
});
