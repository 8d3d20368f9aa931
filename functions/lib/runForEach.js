/** Awaits `runItem` for each of `items` in turn. A failure does not stop the others: all are thrown at the end. */
export async function runForEach(items, runItem, description) {
  const errors = [];
  for (const item of items) {
    await runItem(item).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} ${description} failed`);
  }
}
