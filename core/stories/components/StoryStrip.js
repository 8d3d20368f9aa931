export function StoryStrip() {
  return null;
}
