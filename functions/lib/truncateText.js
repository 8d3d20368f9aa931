/** Cuts `text` after `maxLength` code points, so that no surrogate pair is split, and appends an ellipsis. */
export function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join("")}…` : text;
}
