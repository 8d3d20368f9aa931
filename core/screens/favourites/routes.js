import FavouritesScreen from "./FavouritesScreen";

export const favouriteRoutes = [{ name: "Favourites", component: FavouritesScreen, path: "favourites" }];
