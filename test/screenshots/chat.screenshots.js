import { getTestUserId } from "../../dev/testLogins.js";
import {
  expect,
  fillField,
  openAsCamille,
  pressButton,
  pressMenuItem,
  setOffline,
  signInAs,
  test,
} from "../support/browser.js";
import { captureScreen, enlargeText, LARGE_ENGLISH_PHONE, setReadFault, SMALL_PHONE } from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

const FOUR_LINES = "Je viens avec un ami\nqui connaît bien les Ducati.\nOn apporte le café\net les croissants.";
const KEYBOARD_HEIGHT = 300;

test("chat", async ({ openPhone }) => {
  const page = await openPhone({ permissions: ["microphone"] });
  await openAsCamille(page, "/chats");
  await expect(page.getByText("Parfait, j’y serai dès 8 h 45.")).toBeVisible();
  await setReadFault(page, "pending");
  await pressButton(page, /^Karim.*Vocal/);
  await captureScreen(page, "chat.loading");
  await setReadFault(page, null);
  await pressButton(page, "Retour");

  await pressButton(page, /Parfait, j’y serai/);
  await pressButton(page, "Écouter le vocal");
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", /^0:0[3-9]/);
  await captureScreen(page, "chat.default");
  await page.getByRole("button", { name: "Enregistrer un vocal" }).hover();
  await page.mouse.down();
  await expect(page.getByRole("timer")).toHaveText(/^0:0[2-9]/);
  await captureScreen(page, "chat.recording");
  await page.mouse.move(100, 790, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, "Retour");

  await setReadFault(page, "failing");
  await pressButton(page, /Parfait, j’y serai/);
  await expect(page.getByText("Reconnexion…")).toBeVisible();
  await captureScreen(page, "chat.reconnecting");
  await setOffline(page);
  await fillField(page, "Ton message", "À dimanche");
  await pressButton(page, "Envoyer");
  await captureScreen(page, "chat.offline");
});

test("chat on a small phone", async ({ openPhone }) => {
  const page = await openPhone({ ...SMALL_PHONE, permissions: ["microphone"] });
  await openAsCamille(page, `/chats/${getTestUserId("karim_sti")}`);
  await expect(page.getByRole("button", { name: "Écouter le vocal" })).toBeEnabled();
  await pressButton(page, "Enregistrer un vocal");
  await expect(page.getByRole("timer")).toHaveText(/^0:0[2-9]/);
  await captureScreen(page, "chat.hands-free");
  await pressButton(page, "Annuler le vocal");

  await page.goto(`/chats/${getTestUserId("lea.desmo")}`);
  await fillField(page, "Ton message", FOUR_LINES);
  await captureScreen(page, "chat.small");
  await page.setViewportSize({ ...SMALL_PHONE.viewport, height: SMALL_PHONE.viewport.height - KEYBOARD_HEIGHT });
  await captureScreen(page, "chat.keyboard");
  await expect(page.getByLabel("Ton message")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Envoyer", exact: true })).toBeInViewport({ ratio: 1 });
});

test("chat in English, with large text", async ({ openPhone }) => {
  const page = await openPhone({ ...SMALL_PHONE, locale: "en-GB" });
  await openAsCamille(page, "/chats");
  await pressButton(page, /Merci, je te redis/);
  await expect(page.getByText(/^Toutes les factures/)).toBeVisible();
  await enlargeText(page);
  await captureScreen(page, "chat.large-text");
  await pressButton(page, "Back");
  await captureScreen(page, "conversations.large-text");
});

test("chat with the microphone denied", async ({ page }) => {
  await openAsCamille(page, `/chats/${getTestUserId("karim_sti")}`);
  await expect(page.getByRole("button", { name: "Écouter le vocal" })).toBeEnabled();
  await pressButton(page, "Enregistrer un vocal");
  await expect(page.getByText("Micro désactivé")).toBeVisible();
  await captureScreen(page, "chat.microphone-denied");
  await pressMenuItem(page, "Plus tard");
  await expect(page.getByRole("button", { name: "Enregistrer un vocal" })).toBeHidden();
  await captureScreen(page, "chat.without-microphone");
});

test("chat without messages", async ({ page }) => {
  await signInAs(page, "samuel.2cv", "/vehicles/seed-vehicle-e30-julien");
  await pressButton(page, /vendeur$/);
  await expect(page.getByText("Pas encore de message")).toBeVisible();
  await captureScreen(page, "chat.empty");
  await pressButton(page, "Plus d’options");
  await captureScreen(page, "chat.menu");
  await pressMenuItem(page, "Annuler");
  await page.goto(`/chats/${getTestUserId("clara.r8")}`);
  await expect(page.getByText(/^Les messages sont réservés/)).toBeVisible();
  await captureScreen(page, "chat.not-friends");
  await page.goto("/chats/deleted");
  await expect(page.getByText("Compte supprimé")).toBeVisible();
  await captureScreen(page, "chat.deleted");
});

test("closed chats, on a large phone", async ({ openPhone }) => {
  await updateDocument("listings/seed-listing-e30-julien", { status: "sold" });
  const page = await openPhone({ viewport: LARGE_ENGLISH_PHONE.viewport });
  await openAsCamille(page, `/chats/${getTestUserId("e30.julien")}`);
  await expect(page.getByText(/^Cette annonce est terminée/)).toBeVisible();
  await captureScreen(page, "chat.sold");
  await page.goto(`/chats/${getTestUserId("karim_sti")}`);
  await expect(page.getByRole("button", { name: "Écouter le vocal" })).toBeEnabled();
  await captureScreen(page, "chat.large");
  await updateDocument(`users/${getTestUserId("camille.flat")}/indexes/relations`, {
    excluded_user_ids: [getTestUserId("karim_sti")],
  });
  await expect(page.getByText(/^Vous ne pouvez plus/)).toBeVisible();
  await captureScreen(page, "chat.blocked");
});
