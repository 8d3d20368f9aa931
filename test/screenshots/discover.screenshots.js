import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  selectArea,
  setOffline,
  signInAs,
  test,
} from "../support/browser.js";
import { captureScreen, enlargeText, setReadFault } from "../support/screenshots.js";

function pressTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

function waitForCard(page) {
  return expect(page.getByRole("button", { name: "Passer", exact: true })).toBeEnabled();
}

async function selectCategory(page, name) {
  await pressButton(page, /^Type de véhicule/);
  await page.getByRole("radio").getByText(name, { exact: true }).click();
}

async function captureSwipe(page, name, translationX) {
  await page.mouse.move(195, 350);
  await page.mouse.down();
  await page.mouse.move(195 + translationX, 355, { steps: 8 });
  await captureScreen(page, name);
  await page.mouse.move(195 + 2 * translationX, 355, { steps: 4 });
  await page.mouse.up();
}

test("deck", async ({ page }) => {
  await openAsCamille(page);
  await pressTab(page, "Découvrir");
  await waitForCard(page);
  await captureScreen(page, "discover.default");
  await captureSwipe(page, "discover.passing", -80);
  await captureScreen(page, "discover.next-card");
  await captureSwipe(page, "discover.liking", 80);
  await pressButton(page, "Revenir au véhicule précédent");
  await pressButton(page, "Revenir au véhicule précédent");
  await pressButton(page, /^Type de véhicule/);
  await captureScreen(page, "discover.filter");
  await pressButton(page, "Fermer");
  await setReadFault(page, "pending");
  await selectCategory(page, "Auto");
  await captureScreen(page, "discover.loading");
  await setReadFault(page, "failing");
  await selectCategory(page, "Moto");
  await expect(page.getByText("Chargement impossible")).toBeVisible();
  await captureScreen(page, "discover.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await waitForCard(page);
  await setOffline(page);
  await captureScreen(page, "discover.offline");
});

test("end of the deck", async ({ page }) => {
  await signInAs(page, "amelie.rally");
  await pressTab(page, "Découvrir");
  await selectCategory(page, "Moto");
  const endMessage = page.getByText("Tu as fait le tour");
  const passButton = page.getByRole("button", { name: "Passer", exact: true, disabled: false });
  await expect(passButton.or(endMessage)).toBeVisible();
  while (await endMessage.isHidden()) {
    await passButton.click();
    await expect(passButton.or(endMessage)).toBeVisible();
  }
  await captureScreen(page, "discover.end");
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, "discover.end-small");
});

test("listings", async ({ page }) => {
  await openAsCamille(page);
  await pressTab(page, "Découvrir");
  await waitForCard(page);
  await setReadFault(page, "failing");
  await pressTab(page, "À vendre");
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "listings.error");
  await setReadFault(page, "pending");
  await page.getByRole("checkbox", { name: "Auto" }).click();
  await captureScreen(page, "listings.loading");
  await setReadFault(page, null);
  await page.getByRole("checkbox", { name: "Auto" }).click();
  await expect(page.getByText("9 400 €")).toBeVisible();
  await captureScreen(page, "listings.default");
  await pressButton(page, "Prix");
  await fillField(page, "Maximum", "12 000");
  await captureScreen(page, "listings.price-filter");
  await pressButton(page, "Appliquer");
  await selectArea(page, "Lozère");
  await captureScreen(page, "listings.empty");
  await selectArea(page, "Rhône");
  await page.getByText("9 400 €").click();
  await captureScreen(page, "listing.buyer");
  await setOffline(page);
  await captureScreen(page, "vehicle-detail.offline");
  await pressButton(page, "Retour");
  await captureScreen(page, "listings.offline");
});

test("listing form", async ({ page }) => {
  await openAsCamille(page, "/vehicles/seed-vehicle-camille-flat");
  await pressButton(page, "Mettre en vente");
  await pressButton(page, "Publier");
  await captureScreen(page, "listing-form.invalid");
  await fillField(page, "Prix", "72 000");
  await fillField(page, "Kilométrage", "148 500");
  await fillField(page, "Description", "Historique limpide, embrayage neuf. Visible à Lyon le week-end.");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/car-911.jpg");
  await captureScreen(page, "listing-form.filled");
  await pressButton(page, "Publier");
  await pressButton(page, "Gérer l’annonce");
  await captureScreen(page, "listing.seller-menu");
  await pressMenuItem(page, "Marquer comme vendu");
  await captureScreen(page, "listing.confirm-sale");
  await pressMenuItem(page, "Confirmer la vente");
  await expect(page.getByText("Vendu, bravo")).toBeVisible();
});

test("large phone, in English", async ({ openPhone }) => {
  const page = await openPhone({ viewport: { width: 430, height: 932 }, locale: "en-GB" });
  await openAsCamille(page);
  await pressTab(page, "Garage");
  await expect(page.getByText("Peugeot 205 GTI 1.9")).toBeVisible();
  await captureScreen(page, "garage.english");
  await pressTab(page, "Discover");
  await pressTab(page, "For sale");
  await expect(page.getByText("9,400 €")).toBeVisible();
  await captureScreen(page, "listings.english");
  await pressTab(page, "Garages");
  await expect(page.getByRole("button", { name: "Pass", exact: true })).toBeEnabled();
  await captureScreen(page, "discover.english");
  await enlargeText(page);
  await captureScreen(page, "discover.large-text");
  await page.mouse.click(215, 350);
  await expect(page.getByRole("button", { name: "Share" })).toBeVisible();
  await captureScreen(page, "vehicle-detail.english");
});

test("small phone", async ({ openPhone }) => {
  const page = await openPhone({ viewport: { width: 320, height: 568 } });
  await openAsCamille(page);
  await pressTab(page, "Découvrir");
  await waitForCard(page);
  await captureScreen(page, "discover.small");
  await pressTab(page, "À vendre");
  await captureScreen(page, "listings.small");
  await page.getByText("9 400 €").click();
  await page.getByText("En vente depuis").scrollIntoViewIfNeeded();
  await captureScreen(page, "listing.small");
  await enlargeText(page);
  await captureScreen(page, "listing.large-text");
  await pressButton(page, "Retour");
  await captureScreen(page, "listings.large-text");
});
