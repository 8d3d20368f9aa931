import { expect, fillField, pickDateTime, pressButton, selectArea, signInAs, test } from "../support/browser.js";

// Lists mount only the rows near the viewport.
const TALL_VIEWPORT = { width: 390, height: 1400 };

/** Presses "Partager" and resolves to the link that the preview's share dialog shows. */
async function readShareUrl(page) {
  const shareUrl = page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await pressButton(page, "Partager");
  return shareUrl;
}

test("a date of a monthly Cars & Coffee is postponed: its attendee is told, and its share page follows", async ({
  openPhone,
}) => {
  test.slow();
  const organiser = await openPhone({ viewport: TALL_VIEWPORT });
  await signInAs(organiser, "bastien44");
  await pressButton(organiser, "Créer");
  await fillField(organiser, "Titre", "Cars & Coffee de Guéret");
  await pickDateTime(organiser, "Début", "2038-03-07T09:00");
  await organiser.getByRole("tab", { name: "Mensuel" }).click();
  await fillField(organiser, "Adresse", "Place Bonnyaud");
  await fillField(organiser, "Code postal", "23000");
  await organiser.getByRole("radio").getByText("Guéret", { exact: true }).click();
  await pressButton(organiser, "Publier les 6 dates");
  await expect(organiser.getByText("Tes 6 dates sont publiées")).toBeVisible();

  const attendee = await openPhone({ viewport: TALL_VIEWPORT });
  await signInAs(attendee, "nina.roadster");
  await selectArea(attendee, "Creuse");
  await expect(attendee.getByText("Cars & Coffee de Guéret")).toHaveCount(6);
  await pressButton(attendee, /dim\. 4 avr\. · 9\sh/);
  const attendanceResponse = attendee.waitForResponse((response) =>
    response.request().postData()?.includes("gathering_attendance"),
  );
  await attendee.getByRole("checkbox", { name: "J’y vais" }).click();
  await attendanceResponse;

  await pressButton(organiser, /dim\. 4 avr\..*Guéret/);
  await expect(organiser.getByText("1 y va", { exact: true }).last()).toBeVisible();
  await pressButton(organiser, "Modifier");
  await pickDateTime(organiser, "Début", "2038-04-11T09:00");
  await pressButton(organiser, "Enregistrer les modifications");
  await pressButton(organiser, "Publier une info");
  await fillField(organiser, "Ton message", "Pluie annoncée, on décale d’une semaine.");
  await pressButton(organiser, "Publier");
  await expect(organiser.getByText("Ton info est publiée")).toBeVisible();

  await attendee.goto("/notifications");
  await pressButton(attendee, /Reporté.*Nouvelle date\s: dim\. 11 avr\./);
  await expect(attendee.getByText("Initialement prévu dim. 4 avr., 9 h.")).toBeVisible();

  await attendee.goto(await readShareUrl(attendee));
  await expect(attendee.getByText("Dimanche 11 avril 2038")).toBeVisible();
  await attendee.getByRole("link", { name: "Ouvrir dans l’appli" }).click();
  await expect(attendee.getByRole("checkbox", { name: "Tu y vas" })).toBeChecked();
});
