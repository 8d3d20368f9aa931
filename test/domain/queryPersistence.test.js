import { createQueryClient } from "@core/lib/queryClient";
import { buildPersistOptions, subscribeToCacheChanges } from "@core/lib/queryPersistence";
import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.useFakeTimers();

function createStorage() {
  const items = new Map();
  return { getItem: (key) => items.get(key), setItem: jest.fn((key, value) => items.set(key, value)) };
}

test("a paged query is restored with its first three pages", async () => {
  const storage = createStorage();
  const [queryClient, restoredClient] = [createQueryClient(), createQueryClient()];
  queryClient.setQueryData(["gatherings"], { pages: ["a", "b", "c", "d"], pageParams: [null, 1, 2, 3] });

  await persistQueryClientSave(buildPersistOptions({ queryClient, storage }));
  await persistQueryClientRestore(buildPersistOptions({ queryClient: restoredClient, storage }));

  expect(restoredClient.getQueryData(["gatherings"])).toEqual({ pages: ["a", "b", "c"], pageParams: [null, 1, 2] });
});

test("simultaneous changes are saved once", async () => {
  const session = { queryClient: createQueryClient(), storage: createStorage() };
  subscribeToCacheChanges(buildPersistOptions(session));

  session.queryClient.setQueryData(["users", "document", "lea"], { id: "lea" });
  session.queryClient.setQueryData(["users", "document", "max"], { id: "max" });
  await jest.runAllTimersAsync();

  expect(session.storage.setItem).toHaveBeenCalledTimes(1);
});
