import CreateListingScreen from "./CreateListingScreen";
import EditListingScreen from "./EditListingScreen";

export const listingRoutes = [
  { name: "CreateListing", component: CreateListingScreen, isModal: true },
  { name: "EditListing", component: EditListingScreen, isModal: true },
];
