export function useStorySection() {
  return { query: { data: [] }, renderItem: () => null, empty: null };
}
