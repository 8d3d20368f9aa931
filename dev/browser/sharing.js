export async function shareText(message) {
  window.prompt("", message);
}

export async function shareLink({ message, url }) {
  window.prompt(message, url);
}

export async function openDirections({ lat, lng }) {
  window.alert(`A phone opens its map app on ${lat}, ${lng}.`);
}
