// A pin is stored as one JSON string: the Firestore SDK decodes a string far faster than a map of eight values.

export function encodePin({ lat, lng, type, dept, starts_at, ends_at, organiser_id, title }) {
  return JSON.stringify([lat, lng, type, dept, Number(starts_at), Number(ends_at), organiser_id, title]);
}

export function decodePin(id, encodedPin) {
  const [lat, lng, type, dept, starts_at, ends_at, organiser_id, title] = JSON.parse(encodedPin);
  return { id, lat, lng, type, dept, starts_at, ends_at, organiser_id, title };
}
