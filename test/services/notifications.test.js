import {
  buildInboxQuery,
  buildPushPreferencesQuery,
  savePushPreference,
  subscribeToUnreadNotifications,
} from "@core/notifications/service";
import { createServiceSession } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

let session;

beforeEach(async () => {
  session = createServiceSession("lea");
  await createUsers("lea", "max");
  await writeDocuments({
    "users/lea/notifications/first": { actor_ids: ["max"], is_read: true, created_at: new Date("2027-04-06") },
    "users/lea/notifications/second": { actor_ids: [], is_read: false, created_at: new Date("2027-04-07") },
  });
});

test("the inbox lists the newest notification first", async () => {
  const { items } = await buildInboxQuery(session).queryFn({ pageParam: null });

  expect(items).toMatchObject([{ id: "second" }, { id: "first" }]);
});

test("the inbox continues after a cursor", async () => {
  const pageParam = { id: "second", created_at: Date.parse("2027-04-07") };

  const { items } = await buildInboxQuery(session).queryFn({ pageParam });

  expect(items).toMatchObject([{ id: "first" }]);
});

test("the listener receives the unread notifications only", async () => {
  let unsubscribe;

  const notifications = await new Promise((resolve, reject) => {
    unsubscribe = subscribeToUnreadNotifications(session, resolve, reject);
  });
  unsubscribe();

  expect(notifications).toMatchObject([{ id: "second" }]);
});

test("saving a push preference keeps the others", async () => {
  await savePushPreference(session, { category: "likes", isEnabled: false });
  await savePushPreference(session, { category: "friends", isEnabled: false });

  expect(await buildPushPreferencesQuery(session).queryFn()).toMatchObject({ likes: false, friends: false });
});
