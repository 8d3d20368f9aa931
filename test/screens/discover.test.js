import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { buildUser, buildVehicle } from "../support/builders";
import { dragCard } from "../support/dragCard";
import { pressButton, pressControl } from "../support/interactions";
import { buildCommandError, renderScreen, setOnline } from "../support/renderScreen";

const DUCATI = "Ducati SuperSport S";
const ALPINE = "Alpine A110";

function renderDeck({ documents, ...options } = {}) {
  return renderScreen("Tabs", {
    params: { screen: "Discover" },
    documents: {
      "users/lea": buildUser({ handle: "lea.desmo", vehicle_count: 2 }),
      "users/max": buildUser({ handle: "v10.max", vehicle_count: 1 }),
      "vehicles/ducati": buildVehicle({ created_at: 2000, photo_urls: [] }),
      "vehicles/alpine": buildVehicle({
        created_at: 1000,
        owner_id: "max",
        category: "car",
        make: "Alpine",
        model: "A110",
      }),
      ...documents,
    },
    commands: { setReaction: () => ({ count: 1 }) },
    ...options,
  });
}

function findCard(name) {
  return screen.findByRole("button", { name });
}

async function dragDucati(translationX) {
  await findCard(DUCATI);
  await dragCard("ducati", translationX);
}

test("a swipe to the right likes the vehicle", async () => {
  const { runCommand } = await renderDeck();

  await dragDucati(200);

  await waitFor(() =>
    expect(runCommand).toHaveBeenCalledWith("setReaction", {
      type: "vehicle_like",
      targetId: "ducati",
      isActive: true,
    }),
  );
});

test("a swipe to the left shows the next card without a like", async () => {
  const { runCommand } = await renderDeck();

  await dragDucati(-200);

  expect(await findCard(ALPINE)).toBeOnTheScreen();
  expect(runCommand).not.toHaveBeenCalledWith("setReaction", expect.anything());
});

test("a short drag keeps the card", async () => {
  await renderDeck();

  await dragDucati(40);

  expect(screen.getByRole("button", { name: DUCATI })).toBeOnTheScreen();
});

test("undo brings back a passed card", async () => {
  await renderDeck();
  await dragDucati(-200);

  await pressButton("Undo last swipe");

  expect(await findCard(DUCATI)).toBeOnTheScreen();
});

test("undo removes a like", async () => {
  const { runCommand } = await renderDeck();
  await dragDucati(200);

  await pressButton("Undo last swipe");

  await waitFor(() =>
    expect(runCommand).toHaveBeenCalledWith("setReaction", {
      type: "vehicle_like",
      targetId: "ducati",
      isActive: false,
    }),
  );
});

test("a like made offline is sent on reconnection", async () => {
  const { runCommand } = await renderDeck();
  await findCard(DUCATI);
  setOnline(false);
  await pressButton("Like");

  setOnline(true);

  await waitFor(() =>
    expect(runCommand).toHaveBeenCalledWith("setReaction", {
      type: "vehicle_like",
      targetId: "ducati",
      isActive: true,
    }),
  );
});

test.each([
  ["liked", { "users/camille/indexes/reactions": { liked_vehicle_ids: ["ducati"] } }],
  ["blocked user's", { "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } }],
])("a %s vehicle is skipped", async (description, documents) => {
  await renderDeck({ documents });

  expect(await findCard(ALPINE)).toBeOnTheScreen();
});

test("a passed vehicle does not come back under another filter", async () => {
  await renderDeck();
  await dragDucati(-200);

  await pressButton("Vehicle type: Car and moto");
  await pressControl("radio", "Moto");

  expect(await screen.findByText("No more vehicles, come back later")).toBeOnTheScreen();
});

test("Refresh finds a vehicle added since the deck ran out", async () => {
  const { database } = await renderDeck();
  await dragDucati(-200);
  await pressButton("Pass");
  database.setDocument("vehicles/monster", buildVehicle({ created_at: 3000, model: "Monster" }));

  await pressButton("Refresh");

  expect(await findCard("Ducati Monster")).toBeOnTheScreen();
});

test("the deck continues past a page of skipped vehicles", async () => {
  const ownVehicles = Array.from({ length: 25 }, (value, index) => [
    `vehicles/own${index}`,
    buildVehicle({ owner_id: "camille" }),
  ]);

  await renderDeck({
    documents: { ...Object.fromEntries(ownVehicles), "vehicles/alpine": buildVehicle({ is_hidden: true }) },
  });

  expect(await findCard(DUCATI)).toBeOnTheScreen();
});

test("the photo of the next card is prefetched", async () => {
  const prefetch = jest.spyOn(Image, "prefetch");

  await renderDeck();

  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith([
      "https://media.example/public/photo1/1QcSHQRnh493V4dIh4eXh1h4kJUI/medium.webp",
    ]),
  );
});

test("activating a card opens Vehicle detail", async () => {
  await renderDeck();

  fireEvent(await findCard(DUCATI), "accessibilityAction", { nativeEvent: { actionName: "activate" } });

  expect(await screen.findByText("Deuxième main, carnet complet.")).toBeOnTheScreen();
});

test("a deck that failed to load can be retried", async () => {
  await renderDeck({ prepareDatabase: ({ getPage }) => getPage.mockRejectedValueOnce(buildCommandError("timeout")) });

  await pressButton("Retry");

  expect(await findCard(DUCATI)).toBeOnTheScreen();
});
