/** A user has one document, their latest request: simultaneous submissions contend for it. */
export function getRequestReference(db, userId) {
  return db.doc(`certification_requests/${userId}`);
}
