import auth from "./auth.json";
import common from "./common.json";
import favourites from "./favourites.json";
import gatherings from "./gatherings.json";

export const frenchTexts = [auth, common, favourites, gatherings];
