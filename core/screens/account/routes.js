import DeleteAccountScreen from "./DeleteAccountScreen";

export const accountRoutes = [{ name: "DeleteAccount", component: DeleteAccountScreen }];
