import { createHmac } from "node:crypto";

export function getPlateHashReference({ db, userId }, vehicleId) {
  return db.doc(`users/${userId}/plate_hashes/${vehicleId}`);
}

/** Stores the HMAC of `plate`. An unkeyed hash could be reversed by enumerating the 457 million possible plates. */
export function writePlateHash(context, transaction, { vehicleId, plate }) {
  transaction.set(getPlateHashReference(context, vehicleId), {
    plate_hash: createHmac("sha256", context.plateHashSecret).update(plate).digest("hex"),
  });
}
