// A namespace import lets ESLint report a misspelled colour token.
import * as colors from "./colors";

export { colors };
export { radius, sizes, spacing } from "./metrics";
export { fonts, typography } from "./typography";
