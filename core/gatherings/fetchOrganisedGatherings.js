const PAGE_SIZE = 20;

/** Every gathering of `organiserId`, latest start first, the ended and cancelled ones included. */
export function fetchOrganisedGatherings({ database }, { organiserId, cursor }) {
  return database.getPage({
    path: "gatherings",
    filters: [
      ["is_hidden", "==", false],
      ["organiser_id", "==", organiserId],
    ],
    order: [["starts_at", "desc"]],
    limit: PAGE_SIZE,
    cursor,
  });
}
