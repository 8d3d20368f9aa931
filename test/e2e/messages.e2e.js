import { getTestUserId } from "../../dev/testLogins.js";
import { expect, fillField, openAsCamille, pickFromLibrary, pressButton, signInAs, test } from "../support/browser.js";

test("two friends exchange a text, a photo and a recorded voice note", async ({ page: paul, openPhone }) => {
  const camille = await openPhone({ permissions: ["microphone"] });
  const text = `Rendez-vous numéro ${Date.now()}`;
  await openAsCamille(camille, `/chats/${getTestUserId("paul.thruxton")}`);
  await fillField(camille, "Ton message", text);
  await pressButton(camille, "Envoyer");

  await signInAs(paul, "paul.thruxton");
  await pressButton(paul, /^Messages, \d+ non lu/);
  await pressButton(paul, new RegExp(text));
  await expect(camille.getByText("Vu", { exact: true })).toBeVisible();

  await pressButton(paul, "Envoyer une photo");
  await pickFromLibrary(paul, "dev/seed/media/moto-roadster.jpg");
  await expect(camille.locator("img[src*='medium.webp?']:visible").first()).toHaveJSProperty("naturalWidth", 1200);

  await camille.getByRole("button", { name: "Enregistrer un vocal" }).hover();
  await camille.mouse.down();
  await expect(camille.getByRole("timer")).toHaveText(/^0:(?!0[0-3])/);
  await camille.mouse.up();

  await paul.getByRole("button", { name: "Écouter le vocal" }).first().click();
  const position = paul.getByRole("slider", { name: "Position de lecture" }).first();
  await expect(position).toHaveAttribute("aria-valuetext", /^0:0[1-9] /);
  await expect(position).toHaveAttribute("aria-valuetext", /^0:00 /);
});
