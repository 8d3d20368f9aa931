import { subscribeToRelations } from "@core/friends/relations";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { renderScreen } from "../support/renderScreen";
import { buildStorySummary } from "../support/stories";

const RELATIONS_PATH = "users/camille/indexes/relations";
const DOCUMENTS = {
  [RELATIONS_PATH]: { friend_ids: ["lea"] },
  "story_summaries/lea_friends": buildStorySummary("lea", { audience: "friends" }),
  "story_summaries/tom_friends": buildStorySummary("tom", { audience: "friends" }),
  "story_summaries/zoe_public": buildStorySummary("zoe"),
};

async function renderStrip(prepareDatabase) {
  const { database, session } = await renderScreen("Tabs", { documents: DOCUMENTS, prepareDatabase });
  await act(async () => subscribeToRelations(session));
  return database;
}

/** Makes the first read of public summaries call `readFirstPage` instead. */
function interceptPublicPage(database, readFirstPage) {
  const readPage = database.getPage.getMockImplementation();
  const readPublicPage = jest.fn(readPage).mockImplementationOnce(readFirstPage);
  database.getPage.mockImplementation((query) =>
    query.filters.flat().includes("public") ? readPublicPage(query) : readPage(query),
  );
}

test("pulling Home to refresh adds a new story", async () => {
  const database = await renderStrip();
  await screen.findByText("zoe");
  database.setDocument("story_summaries/max_public", buildStorySummary("max"));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("max")).toBeOnTheScreen();
});

test("drops the friends-only story of a removed friend", async () => {
  const database = await renderStrip();
  await screen.findByText("lea");

  act(() => database.setDocument(RELATIONS_PATH, { friend_ids: [] }));

  await waitFor(() => expect(screen.queryByText("lea")).not.toBeOnTheScreen());
});

test("shows a friend who was added while the first page was loading", async () => {
  const readWithoutResponse = jest.fn(() => new Promise(() => {}));
  const database = await renderStrip((memoryDatabase) => interceptPublicPage(memoryDatabase, readWithoutResponse));
  await waitFor(() => expect(readWithoutResponse).toHaveBeenCalled());

  act(() => database.setDocument(RELATIONS_PATH, { friend_ids: ["lea", "tom"] }));

  expect(await screen.findByText("tom")).toBeOnTheScreen();
});
