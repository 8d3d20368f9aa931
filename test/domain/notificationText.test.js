import { CATEGORIES_BY_TYPE } from "../../functions/domain/notifications";
import { ENGLISH_TEMPLATES } from "../../functions/domain/notificationTemplatesEnglish";
import { FRENCH_TEMPLATES } from "../../functions/domain/notificationTemplatesFrench";
import { buildNotificationText } from "../../functions/domain/notificationText";

test.each([
  ["French", FRENCH_TEMPLATES],
  ["English", ENGLISH_TEMPLATES],
])("every notification type has a text in %s", (language, templates) => {
  expect(Object.keys(templates).sort()).toEqual(Object.keys(CATEGORIES_BY_TYPE).sort());
});

test.each([
  ["fr", ["max"], "Max aime ton véhicule"],
  ["fr", ["tom", "max"], "Max et 1 autre personne aiment ton véhicule"],
  ["fr", ["lea", "tom", "max"], "Max et 2 autres aiment ton véhicule"],
  ["en", ["tom", "max"], "Max and 1 other like your vehicle"],
])("in %s, the likes of %j read %s", (language, actorIds, expectedTitle) => {
  const notification = { type: "vehicle_like", params: { actor_name: "Max" }, actor_ids: actorIds };

  expect(buildNotificationText(notification, language).title).toBe(expectedTitle);
});

test.each([
  ["message", { kind: "voice", text: "" }, "Sent you a voice note"],
  [
    "gathering_postponed",
    { starts_at: "2027-04-18T07:00Z", time_zone: "Europe/Paris" },
    "New date: Sun 18 Apr, 09:00.",
  ],
  ["content_hidden", { target_type: "vehicle", label: "Audi R8", reason: "Spam" }, "Audi R8: Spam"],
  ["content_hidden", { target_type: "story", label: "", reason: "Spam" }, "Spam"],
  ["report_resolved", { is_actioned: false }, "The moderators found no breach of the rules."],
])("%s with %j has the body %s", (type, params, expectedBody) => {
  expect(buildNotificationText({ type, params, actor_ids: [] }, "en").body).toBe(expectedBody);
});
