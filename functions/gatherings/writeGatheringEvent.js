/** Records an event whose creation triggers notifySavers. `type` is the notification type that savers receive. */
export function writeGatheringEvent({ db, now }, transaction, { gathering, type, params = {} }) {
  const { id, organiser_id, title, starts_at, time_zone } = gathering;
  transaction.create(db.collection(`gatherings/${id}/events`).doc(), {
    type,
    gathering_id: id,
    organiser_id,
    params: { title, starts_at, time_zone, ...params },
    created_at: now,
  });
}
