export function ListingAction() {
  return null;
}
