import { getTestUserId } from "../../dev/testLogins.js";
import { expect, openAsCamille, pressButton, setOffline, signInAs, test } from "../support/browser.js";
import { captureBothSizes, captureScreen, LARGE_ENGLISH_PHONE, setReadFault } from "../support/screenshots.js";
import { updateDocument } from "../support/seededData.js";

test("conversations", async ({ page }) => {
  await openAsCamille(page, "/chats");
  await expect(page.getByText("Léa Desmo")).toBeVisible();
  await captureScreen(page, "conversations.prompt");
  await pressButton(page, "Plus tard");
  await captureScreen(page, "conversations.default");
  await pressButton(page, "Nouveau message");
  await expect(page.getByText("@lea.desmo")).toBeVisible();
  await captureScreen(page, "new-conversation.default");
});

test("conversations with a long name and a high count", async ({ openPhone }) => {
  const leaId = getTestUserId("lea.desmo");
  await updateDocument(`users/${leaId}`, { display_name: "Les Desmodromiques du Beaujolais", avatar_url: null });
  await updateDocument(`users/${getTestUserId("camille.flat")}/indexes/messages`, { unread_counts: { [leaId]: 128 } });
  const page = await openPhone({ viewport: LARGE_ENGLISH_PHONE.viewport });
  await openAsCamille(page, "/chats");
  await pressButton(page, "Plus tard");
  await captureBothSizes(page, "conversations.long");
});

test("conversations without data", async ({ page }) => {
  await signInAs(page, "samuel.2cv");
  await expect(page.getByRole("button", { name: "Messages" })).toBeVisible();
  await setReadFault(page, "failing");
  await pressButton(page, "Messages");
  await expect(page.getByRole("heading", { name: "Chargement impossible" })).toBeVisible();
  await captureScreen(page, "conversations.error");
  await setReadFault(page, null);
  await pressButton(page, "Réessayer");
  await expect(page.getByText("Pas encore de conversation")).toBeVisible();
  await captureScreen(page, "conversations.empty");
  await page.getByRole("button", { name: "Nouveau message" }).last().click();
  await expect(page.getByText("Pas encore d’ami à qui écrire")).toBeVisible();
  await captureScreen(page, "new-conversation.empty");
});

test("conversations, loading and offline", async ({ page }) => {
  await openAsCamille(page);
  await expect(page.getByText("Prochains rassos")).toBeVisible();
  await setReadFault(page, "pending");
  await pressButton(page, /^Messages/);
  await captureScreen(page, "conversations.loading");
  await page.goto("/chats");
  await expect(page.getByText("Léa Desmo")).toBeVisible();
  await setOffline(page);
  await captureScreen(page, "conversations.offline");
});
