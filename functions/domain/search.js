export function removeAccents(text) {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** Lower-cases `text`, removes its accents and reduces punctuation to single spaces. */
export function normalizeSearchText(text) {
  return removeAccents(text.toLowerCase())
    .replaceAll("œ", "oe")
    .replaceAll("æ", "ae")
    .replace(/[^a-z0-9]+/g, " ")
    .replace(/\bst(e?) /g, "saint$1 ")
    .trim();
}

/** Ignores word boundaries too, so that "cote dor" finds "Côte-d'Or". */
export function matchesSearch(text, searchText) {
  return normalizeSearchText(text).replaceAll(" ", "").includes(normalizeSearchText(searchText).replaceAll(" ", ""));
}
