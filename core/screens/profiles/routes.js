import EditProfileScreen from "./EditProfileScreen";
import ProfileScreen from "./ProfileScreen";

export const profileRoutes = [
  { name: "Profile", component: ProfileScreen, path: "users/:userId" },
  { name: "EditProfile", component: EditProfileScreen, isModal: true },
];
