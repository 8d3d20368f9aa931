import { normalizeSearchText } from "@pleins-phares/functions/domain/search";
import MAKES_BY_CATEGORY from "./makesByCategory.json";

const MAX_SUGGESTION_COUNT = 8;

/** Returns the makes of `category` with a word that starts with `text`, the most common first. */
export function suggestMakes(category, text) {
  const wordPrefix = ` ${normalizeSearchText(text)}`;
  return MAKES_BY_CATEGORY[category]
    .filter((make) => make !== text && ` ${normalizeSearchText(make)}`.includes(wordPrefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}
