export function ListingSection() {
  return null;
}
