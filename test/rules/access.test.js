import { buildRowQuery, listAllowedCallers } from "../support/accessClients";
import { ACCESS_TABLE } from "../support/accessTable";
import { searchFunctionsSource } from "../support/functionsSource";

const COLLECTION_PATTERNS = [
  /(?:db\s*\.doc|\.collection|\.collectionGroup)\(["`](\w+)/g,
  /\.(?:doc|collection)\(`\w+\/\$\{[\w.]+\}\/(\w+)/g,
  /subcollection: "(\w+)"/g,
];

test("the table covers every collection that the functions use", () => {
  const coveredNames = ACCESS_TABLE.map(([path]) => path.split("/").at(-2));

  const usedNames = COLLECTION_PATTERNS.flatMap((pattern) => searchFunctionsSource(pattern));

  expect(usedNames.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

describe.each(ACCESS_TABLE)("%s", (...row) => {
  const [path, fields, { get = [], list = [], update = [] }] = row;

  test(`get is allowed to [${get}]`, async () => {
    expect(await listAllowedCallers((client) => client.doc(path).get())).toEqual(get);
  });

  test(`list is allowed to [${list}]`, async () => {
    expect(await listAllowedCallers((client) => buildRowQuery(client, row).limit(100).get())).toEqual(list);
  });

  test(`update is allowed to [${update}]`, async () => {
    expect(await listAllowedCallers((client) => client.doc(path).update(fields))).toEqual(update);
  });

  test("create of a copy is denied", async () => {
    expect(await listAllowedCallers((client) => client.doc(path).parent.add(fields))).toEqual([]);
  });

  test("delete is denied", async () => {
    expect(await listAllowedCallers((client) => client.doc(path).delete())).toEqual([]);
  });
});

// map_regions has at most 18 documents.
const BOUNDED_ROWS = ACCESS_TABLE.filter(([path, , { list }]) => list && !path.startsWith("map_regions/"));

test.each(BOUNDED_ROWS)("a list of 101 documents like %s is denied", async (...row) => {
  expect(await listAllowedCallers((client) => buildRowQuery(client, row).limit(101).get())).toEqual([]);
});
