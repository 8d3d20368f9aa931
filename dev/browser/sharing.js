const sharedFileUrls = [];

export async function shareText(message) {
  window.prompt("", message);
}

export async function shareLink({ message, url }) {
  window.prompt(message, url);
}

export async function shareJsonFile({ fileName, json }) {
  const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
  sharedFileUrls.push(href);
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

export function removeSharedFiles() {
  sharedFileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export async function openDirections({ lat, lng }) {
  window.alert(`A phone opens its map app on ${lat}, ${lng}.`);
}
