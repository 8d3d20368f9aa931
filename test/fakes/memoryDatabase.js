import { buildPage } from "@core/lib/database";

const OPERATORS = {
  "==": (actual, expected) => actual === expected,
  "!=": (actual, expected) => ![expected, null, undefined].includes(actual),
  "<": (actual, expected) => actual < expected,
  "<=": (actual, expected) => actual <= expected,
  ">": (actual, expected) => actual > expected,
  ">=": (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  "array-contains": (actual, expected) => actual?.includes(expected),
};

function matchesFilter(document, [field, operator, value]) {
  return OPERATORS[operator](document[field], value instanceof Date ? value.getTime() : value);
}

function compareDocuments(order, first, second) {
  const fullOrder = [...order, ["id", order.at(-1)?.[1]]];
  const [field, direction] = fullOrder.find(([name]) => first[name] !== second[name]) ?? [];
  if (!field) {
    return 0;
  }
  return first[field] < second[field] === (direction === "desc") ? 1 : -1;
}

/**
 * The interface of core/lib/database.js over `{ [path]: fields }`, without rules, for screen tests.
 * A test plays the server with `setDocument(path, fields)`, which merges, and `deleteDocument(path)`.
 */
export function createMemoryDatabase(initialDocuments) {
  const documents = new Map(Object.entries(initialDocuments));
  const listeners = new Set();
  let idCount = 0;

  function readDocument(path) {
    return documents.get(path) ? { id: path.split("/").at(-1), ...documents.get(path) } : null;
  }

  function readPage(query) {
    const { path, filters = [], order = [], limit, cursor } = query;
    const items = [...documents.keys()]
      .filter((documentPath) => documentPath.replace(/\/[^/]+$/, "") === path)
      .map(readDocument)
      .filter(Boolean)
      .filter((document) => filters.every((filter) => matchesFilter(document, filter)))
      .filter((document) => !cursor || compareDocuments(order, document, cursor) > 0)
      .sort((first, second) => compareDocuments(order, first, second));
    return buildPage(items.slice(0, limit), query);
  }

  function addListener(listener) {
    listeners.add(listener);
    queueMicrotask(listener);
    return () => listeners.delete(listener);
  }

  function setDocument(path, fields) {
    documents.set(path, { ...documents.get(path), ...fields });
    listeners.forEach((listener) => listener());
  }

  function deleteDocument(path) {
    documents.delete(path);
    listeners.forEach((listener) => listener());
  }

  return {
    setDocument,
    deleteDocument,
    getDocument: jest.fn(async (path) => readDocument(path)),
    getPage: jest.fn(async (query) => readPage(query)),
    mergeDocument: jest.fn(async (path, fields) => setDocument(path, fields)),
    subscribeToDocument: jest.fn((path, onDocument) => addListener(() => onDocument(readDocument(path)))),
    subscribeToPage: jest.fn((query, onPage) => addListener(() => onPage(readPage(query)))),
    generateId: () => `generated-${++idCount}`,
    close: () => listeners.clear(),
  };
}
