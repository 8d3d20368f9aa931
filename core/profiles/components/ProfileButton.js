export function ProfileButton() {
  return null;
}
