import { searchProfiles } from "@core/profiles/service";
import { buildFavouritesQuery } from "@core/reactions/service";
import { createCommunity, decideCase, openCase, suspendLea } from "../support/moderationCommands";
import { createServiceSession } from "../support/rules";
import { runCommand } from "../support/server";

async function fetchLikedVehicles() {
  const query = buildFavouritesQuery(createServiceSession("max"), "vehicle_like");
  return (await query.queryFn({ pageParam: null })).items;
}

beforeEach(createCommunity);

test("a suspended user leaves the search", async () => {
  await suspendLea();

  expect((await searchProfiles(createServiceSession("max"), { handlePrefix: "lea" })).items).toEqual([]);
});

describe("a hidden vehicle", () => {
  beforeEach(async () => {
    await openCase("vehicle");
    await runCommand("max", "setReaction", { type: "vehicle_like", targetId: "ducati", isActive: true });
    await decideCase("vehicle", "hide");
  });

  test("leaves the favourites", async () => {
    expect(await fetchLikedVehicles()).toEqual([]);
  });

  test("returns to the favourites when restored", async () => {
    await decideCase("vehicle", "restore");

    expect(await fetchLikedVehicles()).toMatchObject([{ id: "ducati" }]);
  });
});
