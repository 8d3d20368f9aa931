// `map_regions/{region}` holds the pins of a region's published gatherings. `writer` is a transaction or a batch,
// so that a pin changes in the same commit as its gathering.
import { FieldValue } from "firebase-admin/firestore";
import { encodePin } from "../domain/mapPins.js";

export function writePin(db, writer, gathering) {
  writer.set(
    db.doc(`map_regions/${gathering.region}`),
    { pins: { [gathering.id]: encodePin(gathering) } },
    { merge: true },
  );
}

export function removePin(db, writer, gathering) {
  writer.set(
    db.doc(`map_regions/${gathering.region}`),
    { pins: { [gathering.id]: FieldValue.delete() } },
    { merge: true },
  );
}
