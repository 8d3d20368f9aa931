import { getShareSettings } from "../../dev/shareSettings.js";
import { test } from "../support/browser.js";
import { setLongVehicle } from "../support/longContent.js";
import { captureBothSizes } from "../support/screenshots.js";

const PATHS_BY_STATE = {
  home: "",
  gathering: "gatherings/seed-gathering-1",
  english: "gatherings/seed-gathering-1?lang=en",
  postponed: "gatherings/seed-gathering-5",
  cancelled: "gatherings/seed-gathering-cancelled",
  profile: "users/seed-lea-desmo",
  "profile-without-photo": "users/seed-samuel-2cv",
  vehicle: "vehicles/seed-vehicle-v10-max",
  "long-content": "vehicles/seed-vehicle-lea-desmo",
  "not-found": "gatherings/missing",
  privacy: "privacy",
  deletion: "delete-account",
};

test("share pages", async ({ openPhone }) => {
  // The pages' Content Security Policy refuses the style that axe-core injects.
  const page = await openPhone({ bypassCSP: true });
  await setLongVehicle();
  for (const [state, path] of Object.entries(PATHS_BY_STATE)) {
    await page.goto(getShareSettings().baseUrl + path);
    await captureBothSizes(page, `share-page.${state}`);
  }
});
