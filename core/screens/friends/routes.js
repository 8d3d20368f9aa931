import BlockedAccountsScreen from "./BlockedAccountsScreen";
import FriendsScreen from "./FriendsScreen";

export const friendRoutes = [
  { name: "Friends", component: FriendsScreen, path: "friends" },
  { name: "BlockedAccounts", component: BlockedAccountsScreen },
];
