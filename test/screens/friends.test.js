import { openLinkPath } from "@core/lib/links";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildUser } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { buildCommandError, renderScreen, setOnline } from "../support/renderScreen";

const RELATIONS_PATH = "users/camille/indexes/relations";
const USERS = {
  "users/camille": buildUser({ home_dept: "69" }),
  "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa", home_dept: "69" }),
  "users/leo": buildUser({ handle: "leo", display_name: "Léo", home_dept: "69" }),
  "users/karim": buildUser({ handle: "karim_sti", display_name: "Karim", home_dept: "69" }),
  "users/max": buildUser({ handle: "v10.max", display_name: "Max", home_dept: "74" }),
};

function renderFriends(tab, relations = {}, commands = {}) {
  return renderScreen("Friends", { params: { tab }, documents: { ...USERS, [RELATIONS_PATH]: relations }, commands });
}

async function findHandles() {
  const handles = await screen.findAllByText(/^@/);
  return handles.map((handle) => handle.props.children);
}

test("the link of a request notification opens the received requests", async () => {
  await renderFriends("friends", { incoming_request_ids: ["lea"] });

  act(() => openLinkPath("friends?tab=requests"));

  expect(await screen.findByRole("button", { name: "Accept Léa" })).toBeOnTheScreen();
});

test("an accepted request joins a friend list that was already loaded", async () => {
  await renderFriends(
    "friends",
    { friend_ids: ["max"], incoming_request_ids: ["lea"] },
    {
      acceptFriendRequest: ({ otherUserId }, database) =>
        database.setDocument(RELATIONS_PATH, { friend_ids: ["max", otherUserId], incoming_request_ids: [] }),
    },
  );
  await pressControl("tab", "Requests");

  await pressButton("Accept Léa");
  await screen.findByText("No requests received");
  await pressControl("tab", "Friends");

  expect(await screen.findByRole("button", { name: "Message Léa" })).toBeOnTheScreen();
});

test("a request can be declined", async () => {
  const { runCommand } = await renderFriends("requests", { incoming_request_ids: ["lea"] });

  await pressButton("Decline Léa");

  expect(runCommand).toHaveBeenCalledWith("declineFriendRequest", { otherUserId: "lea" });
});

test("offline, a request stays answerable", async () => {
  await renderFriends("requests", { incoming_request_ids: ["lea"] });
  await screen.findByText("@lea.desmo");
  setOnline(false);

  await pressButton("Accept Léa");

  // One is the offline banner, the other the toast.
  await waitFor(() => expect(screen.getAllByText("No connection")).toHaveLength(2));
  expect(await screen.findByRole("button", { name: "Accept Léa" })).toBeOnTheScreen();
});

test("a sent request can be cancelled", async () => {
  const { runCommand } = await renderFriends("requests", { outgoing_request_ids: ["lea"] });
  await pressControl("radio", "Sent");

  await pressButton("Request sent to Léa");
  await pressButton("Cancel request");

  await waitFor(() => expect(runCommand).toHaveBeenCalledWith("cancelFriendRequest", { otherUserId: "lea" }));
});

test("a friend is removed after a confirmation", async () => {
  const { runCommand } = await renderFriends("friends", { friend_ids: ["lea"] });

  await pressButton("Remove Léa from friends");
  await pressButton("Remove friend");

  await waitFor(() => expect(runCommand).toHaveBeenCalledWith("removeFriend", { otherUserId: "lea" }));
});

test("the request of a deleted account is not listed", async () => {
  await renderFriends("requests", { incoming_request_ids: ["deleted"] });

  expect(await screen.findByText("No requests received")).toBeOnTheScreen();
});

test("suggestions are the other users of the home département, without friends and blocked users", async () => {
  await renderFriends("suggestions", { friend_ids: ["lea"], excluded_user_ids: ["leo"] });

  expect(await findHandles()).toEqual(["@karim_sti"]);
});

test("a request resent too soon shows the refusal", async () => {
  await renderFriends(
    "suggestions",
    {},
    { sendFriendRequest: () => Promise.reject(buildCommandError("friend_request_too_soon")) },
  );

  await pressButton("Add Karim");

  expect(await screen.findByText(/Try again in a few days/)).toBeOnTheScreen();
});

test.each([
  [{ outgoing_request_ids: ["karim"] }, false],
  [{ friend_ids: ["karim"] }, true],
])("the relations change %j leaves the stories with isInvalidated %s", async (relations, expectedIsInvalidated) => {
  const commands = { sendFriendRequest: (input, database) => database.setDocument(RELATIONS_PATH, relations) };
  const { session } = await renderFriends("suggestions", {}, commands);
  session.queryClient.setQueryData(["stories"], []);

  await pressButton("Add Karim");
  await waitFor(() => expect(session.queryClient.isMutating()).toBe(0));

  expect(session.queryClient.getQueryState(["stories"]).isInvalidated).toBe(expectedIsInvalidated);
});

describe("search", () => {
  test("ignores the @, the case and accents", async () => {
    await renderFriends("friends");

    await typeText("Search by handle", "@LÉ");

    expect(await findHandles()).toEqual(["@lea.desmo", "@leo"]);
  });

  test("shows the current name of a user whose cached profile is older", async () => {
    const { database } = await renderFriends("friends", { friend_ids: ["lea"] });
    await screen.findByText("Léa");
    database.setDocument("users/lea", { display_name: "Léa Desmo" });

    await typeText("Search by handle", "lea");

    expect(await screen.findByText("Léa Desmo")).toBeOnTheScreen();
  });

  test("is cleared by its button", async () => {
    await renderFriends("friends");
    await typeText("Search by handle", "le");

    await pressButton("Clear search");

    expect(await screen.findByText("No friends yet")).toBeOnTheScreen();
  });

  test("leaves out blocked users", async () => {
    await renderFriends("friends", { excluded_user_ids: ["leo"] });

    await typeText("Search by handle", "le");

    expect(await findHandles()).toEqual(["@lea.desmo"]);
  });

  test("offline, replaces the previous results with the cause", async () => {
    await renderFriends("friends");
    await typeText("Search by handle", "le");
    await screen.findByText("@leo");
    setOnline(false);

    await typeText("Search by handle", "karim");

    expect(await screen.findByText("This will load as soon as you are back online.")).toBeOnTheScreen();
  });
});

test("an unblocked account leaves the blocked list", async () => {
  await renderScreen("BlockedAccounts", {
    documents: { ...USERS, [RELATIONS_PATH]: { blocked_user_ids: ["lea"] } },
    commands: { unblockUser: (input, database) => database.setDocument(RELATIONS_PATH, { blocked_user_ids: [] }) },
  });

  await pressButton("Unblock Léa");

  expect(await screen.findByText("No blocked accounts")).toBeOnTheScreen();
});
