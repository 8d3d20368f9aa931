export function MessagesButton() {
  return null;
}
