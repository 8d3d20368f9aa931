export function useGarageSection() {
  return { query: { data: [] }, renderItem: () => null, empty: null };
}
