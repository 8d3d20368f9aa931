import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  selectArea,
  signUp,
  test,
} from "../support/browser.js";

test("a new user publishes a gathering with a photo, and a second account finds it on the map", async ({
  page: organiser,
  openPhone,
}) => {
  await signUp(organiser, "Alix");
  await pressButton(organiser, "Créer");
  await pressButton(organiser, "Ajouter une photo");
  await pickFromLibrary(organiser, "dev/seed/media/moto-roadster.jpg");
  await fillField(organiser, "Titre", "Rasso du Cantal");
  await fillField(organiser, "Adresse", "Place Gerbert");
  await fillField(organiser, "Code postal", "15 000");
  await organiser.getByRole("radio").getByText("Aurillac", { exact: true }).click();
  await pressButton(organiser, "Publier");
  await expect(organiser.getByText("Ton rasso est publié")).toBeVisible();

  const visitor = await openPhone();
  await openAsCamille(visitor);
  await visitor.getByRole("tab", { name: "Carte" }).click();
  await selectArea(visitor, "Cantal");
  await pressButton(visitor, "Rasso du Cantal");
  await pressButton(visitor, "Voir le rasso");

  await expect(visitor.getByText("15000 Aurillac")).toBeVisible();
  await expect(visitor.getByText("Alix", { exact: true })).toBeVisible();
  await expect(visitor.locator("img[src$='medium.webp']:visible").last()).toHaveJSProperty("naturalWidth", 1200);
});
