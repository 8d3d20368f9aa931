import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, publishGathering, readCollection, saveAccountOnPhone } from "../support/acceptance";
import { buildVehicleInput } from "../support/builders";
import { openLink, pressButton, pressControl, typeText } from "../support/interactions";
import { interceptRequests } from "../support/interceptRequests";

let lea;
let max;

async function openSwitcher() {
  fireEvent(await screen.findByRole("button", { name: "My profile" }), "longPress");
}

async function selectAccount(handle) {
  await pressButton(`@${handle}`);
  await screen.findByText("Upcoming meets");
}

async function switchAccount(handle) {
  await openSwitcher();
  await selectAccount(handle);
}

function waitForReactions(subcollection, expectedReactions) {
  return waitFor(async () =>
    expect(await readCollection(`gatherings/ride/${subcollection}`)).toMatchObject(expectedReactions),
  );
}

beforeEach(async () => {
  [lea, max] = await Promise.all([createAccount("lea"), createAccount("max")]);
});

test("switching reloads the tabs with the other account's data, without a password", async () => {
  await lea.runCommand("createVehicle", { vehicleId: "monster", vehicle: buildVehicleInput({ model: "Monster" }) });
  await max.runCommand("createVehicle", { vehicleId: "diavel", vehicle: buildVehicleInput({ model: "Diavel" }) });
  await launchApp(lea);
  await openSwitcher();
  await pressButton("Add account");
  await typeText("E-mail", max.email);
  await typeText("Password", max.password);
  await pressButton("Sign in");
  await pressControl("tab", "Garage");
  await screen.findByText("Ducati Diavel");
  await pressControl("tab", "Home");

  await switchAccount("lea");
  await pressControl("tab", "Garage");

  expect(await screen.findByText("Ducati Monster")).toBeOnTheScreen();
  expect(screen.queryByText("Ducati Diavel")).not.toBeOnTheScreen();
});

test("a draft is not shown to the next account", async () => {
  await saveAccountOnPhone(max);
  await launchApp(lea);
  await pressButton("Create");
  await typeText("Title", "Brouillon de Léa");
  await openLink("pleinsphares://settings");
  await pressButton("Switch account");

  await selectAccount("max");
  await pressButton("Create");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
});

describe("lea's like", () => {
  beforeEach(async () => {
    await publishGathering(await createAccount("tom"), "ride");
    await saveAccountOnPhone(max);
    await launchApp(lea);
    await screen.findByText("Balade du Beaujolais");
  });

  test("is not shown to max when its response arrives after the switch, offline too", async () => {
    const interception = interceptRequests("setReaction");
    await pressControl("checkbox", "Like, 0");
    await waitForReactions("likes", [{ user_id: lea.userId }]);
    await switchAccount("max");
    await screen.findByRole("checkbox", { name: "Like, 1" });
    onlineManager.setOnline(false);

    await act(interception.releaseResponses);

    expect(screen.getByRole("checkbox", { name: "Like, 1" })).not.toBeChecked();
  });

  test("queued offline is never sent as max, and is sent once lea is active again", async () => {
    const interception = interceptRequests("gathering_like", { isUnreachable: true });
    onlineManager.setOnline(false);
    await pressControl("checkbox", "Like, 0");
    onlineManager.setOnline(true);
    await switchAccount("max");
    interception.restoreFetch();

    // Reactions are sent in order, so a like in max's queue would precede this save.
    await pressControl("checkbox", "Save");
    await waitForReactions("saves", [{ user_id: max.userId }]);
    expect(await readCollection("gatherings/ride/likes")).toEqual([]);

    await switchAccount("lea");
    await waitForReactions("likes", [{ user_id: lea.userId }]);
  });
});
