import { screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, publishGathering, readDocument } from "../support/acceptance";
import { openLink, pressControl } from "../support/interactions";

function waitForCounts(counts) {
  return waitFor(async () => expect(await readDocument("gatherings/ride")).toMatchObject(counts));
}

test("a liked and saved gathering is counted and listed in both Favourites tabs until it is unliked", async () => {
  await publishGathering(await createAccount("lea"), "ride");
  await launchApp(await createAccount("max"));

  await pressControl("checkbox", "Like, 0");
  await pressControl("checkbox", "Save");
  await waitForCounts({ like_count: 1, save_count: 1 });

  await openLink("pleinsphares://favourites");
  await pressControl("tab", "Saved");
  expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();
  await pressControl("tab", "Liked");
  expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();

  await pressControl("checkbox", "Like, 1");
  expect(await screen.findByText("No liked meets")).toBeOnTheScreen();
  await waitForCounts({ like_count: 0, save_count: 1 });
});
