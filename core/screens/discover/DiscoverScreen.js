export default function DiscoverScreen() {
  return null;
}
