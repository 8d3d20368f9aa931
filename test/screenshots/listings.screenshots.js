import {
  expect,
  fillField,
  openAsCamille,
  pickFromLibrary,
  pressButton,
  pressMenuItem,
  selectArea,
  setOffline,
  test,
} from "../support/browser.js";
import { setLongVehicle } from "../support/longContent.js";
import {
  captureBothSizes,
  captureScreen,
  enlargeText,
  LARGE_ENGLISH_PHONE,
  selectTab,
  setReadFault,
  SMALL_PHONE,
} from "../support/screenshots.js";
import { deleteDocuments, updateDocument } from "../support/seededData.js";

async function openListings(page) {
  await openAsCamille(page);
  await selectTab(page, "Découvrir");
  await selectTab(page, "À vendre");
}

test("listings", async ({ page }) => {
  await openAsCamille(page);
  await selectTab(page, "Découvrir");
  await expect(page.getByRole("button", { name: "Passer", exact: true })).toBeEnabled();
  await setReadFault(page, "failing");
  await selectTab(page, "À vendre");
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "listings.error");
  await setReadFault(page, "pending");
  await page.getByRole("checkbox", { name: "Auto" }).click();
  await captureScreen(page, "listings.loading");
  await setReadFault(page, null);
  await page.getByRole("checkbox", { name: "Auto" }).click();
  await expect(page.getByText("9 400 €")).toBeVisible();
  await captureBothSizes(page, "listings.default");
  await pressButton(page, "Prix");
  await fillField(page, "Maximum", "12 000");
  await captureScreen(page, "listings.price-filter");
  await pressButton(page, "Appliquer");
  await selectArea(page, "Lozère");
  await captureScreen(page, "listings.no-match");
  await selectArea(page, "Rhône");
  await page.getByText("9 400 €").click();
  await captureScreen(page, "listing.buyer");
  await setOffline(page);
  await captureScreen(page, "vehicle-detail.offline");
  await pressButton(page, "Retour");
  await captureScreen(page, "listings.offline");
});

test("no listing", async ({ page }) => {
  await deleteDocuments("listings");
  await openListings(page);
  await expect(page.getByText("Rien à vendre")).toBeVisible();
  await captureScreen(page, "listings.empty");
});

test("listing opened from its row", async ({ page }) => {
  await openListings(page);
  await expect(page.getByText("9 400 €")).toBeVisible();
  await updateDocument("listings/seed-listing-lea-desmo", { status: "sold" });
  await updateDocument("vehicles/seed-vehicle-lea-desmo", { active_listing_id: null });
  await pressButton(page, /^Ducati/);
  await expect(page.getByText("Ce véhicule a été vendu")).toBeVisible();
  await captureScreen(page, "listing.sold");
  await pressButton(page, "Retour");
  await setReadFault(page, "pending");
  await pressButton(page, /^BMW M3/);
  await captureScreen(page, "listing.loading");
});

test("listing form", async ({ page }) => {
  await openAsCamille(page, "/vehicles/seed-vehicle-camille-flat");
  await pressButton(page, "Mettre en vente");
  await captureBothSizes(page, "listing-form.empty");
  await pressButton(page, "Publier");
  await captureScreen(page, "listing-form.invalid");
  await fillField(page, "Prix", "72 000");
  await fillField(page, "Kilométrage", "148 500");
  await fillField(page, "Description", "Historique limpide, embrayage neuf. Visible à Lyon le week-end.");
  await pressButton(page, "Ajouter une photo");
  await pickFromLibrary(page, "dev/seed/media/car-911.jpg");
  await expect(page.getByRole("button", { name: "Photo 1 sur 1" })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureScreen(page, "listing-form.filled");
  await setOffline(page);
  await pressButton(page, "Publier");
  await captureScreen(page, "listing-form.offline");
  await setOffline(page, false);
  await pressButton(page, "Publier");
  await expect(page.getByText("Ton annonce est en ligne")).toBeVisible();
  await expect(page.getByText("Ton annonce est en ligne")).toBeHidden();
  await pressButton(page, "Gérer l’annonce");
  await captureScreen(page, "listing.seller-menu");
  await pressMenuItem(page, "Marquer comme vendu");
  await captureScreen(page, "listing.confirm-sale");
  await pressMenuItem(page, "Confirmer la vente");
  await expect(page.getByText("Vendu, bravo")).toBeVisible();
});

test("large phone, in English", async ({ openPhone }) => {
  const page = await openPhone(LARGE_ENGLISH_PHONE);
  await openAsCamille(page, "/vehicles/seed-vehicle-camille-flat");
  await pressButton(page, "Put up for sale");
  await captureScreen(page, "listing-form.english");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await selectTab(page, "Discover");
  await selectTab(page, "For sale");
  await expect(page.getByText("9,400 €")).toBeVisible();
  await captureScreen(page, "listings.english");
  await pressButton(page, /^Ducati/);
  await captureScreen(page, "listing.english");
});

test("long content on a small phone", async ({ openPhone }) => {
  const page = await openPhone(SMALL_PHONE);
  await setLongVehicle();
  await openListings(page);
  await expect(page.getByText("10 000 000 €")).toBeVisible();
  await captureScreen(page, "listings.long-content");
  await pressButton(page, /^Mercedes/);
  await page.getByText("Excellent état").scrollIntoViewIfNeeded();
  await captureScreen(page, "listing.long-content");
  await enlargeText(page);
  await captureScreen(page, "listing.large-text");
  await pressButton(page, "Retour");
  await captureScreen(page, "listings.large-text");
});
