import AccountsScreen from "./AccountsScreen";
import ResetPasswordScreen from "./ResetPasswordScreen";
import SignInScreen from "./SignInScreen";
import SignUpScreen from "./SignUpScreen";

// These screens also serve a signed-in user who adds an account.
export const authRoutes = [
  { name: "Accounts", component: AccountsScreen, isModal: true },
  { name: "SignIn", component: SignInScreen },
  { name: "SignUp", component: SignUpScreen },
  { name: "ResetPassword", component: ResetPasswordScreen },
];
