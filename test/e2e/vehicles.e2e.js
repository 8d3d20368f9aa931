import { expect, fillField, openAsCamille, pressButton, pressMenuItem, test } from "../support/browser.js";

test("a vehicle imported from its plate stays in the garage until it is deleted", async ({ page }) => {
  const tile = page.getByRole("button", { name: /^Yamaha MT-07/ });
  await openAsCamille(page);
  await page.getByRole("tab", { name: "Garage" }).click();

  await pressButton(page, "Ajouter");
  await fillField(page, "Plaque d’immatriculation", "mt007ya");
  await pressButton(page, "Remplir avec la plaque");
  await expect(page.getByLabel("Marque")).toHaveValue("Yamaha");
  await pressButton(page, "Ajouter au garage");
  await tile.click();
  await pressButton(page, "Plus d’options");
  await pressMenuItem(page, "Supprimer le véhicule");
  await pressMenuItem(page, "Supprimer");

  await expect(page.getByRole("heading", { name: "Mon garage" })).toBeVisible();
  await expect(tile).toBeHidden();
});
