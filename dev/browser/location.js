// The preview's position comes from the page's address: "?position=45.764,4.835". It is in Lyon by default.
const DEFAULT_POSITION = "45.7578,4.832";
const PERMISSION_KEY = "preview.locationPermission";

export async function getPermission() {
  const status = localStorage.getItem(PERMISSION_KEY) ?? "undetermined";
  return { status, granted: status === "granted" };
}

export function requestPermission() {
  if (localStorage.getItem(PERMISSION_KEY) !== "granted") {
    localStorage.setItem(
      PERMISSION_KEY,
      window.confirm("Allow Pleins Phares to use a simulated position?") ? "granted" : "denied",
    );
  }
  return getPermission();
}

export async function getPosition() {
  const position = new URLSearchParams(window.location.search).get("position") ?? DEFAULT_POSITION;
  const [lat, lng] = position.split(",").map(Number);
  return { lat, lng };
}

// A browser has no geocoder.
export async function geocodeAddress() {
  return null;
}
