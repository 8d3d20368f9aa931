import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { createAccount, launchApp } from "../support/acceptance";

jest.mock("expo-splash-screen");

test("hides the splash screen once the signed-out screen is rendered", async () => {
  SplashScreen.hide.mockImplementationOnce(() => screen.queryAllByText("Pleins Phares").length);

  await launchApp();

  await waitFor(() => expect(SplashScreen.hide).toHaveNthReturnedWith(1, 1));
});

test("hides the splash screen for a signed-in account", async () => {
  await launchApp(await createAccount("lea"));

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
});

test("is focused when it mounts again in a runtime that was in the background", async () => {
  focusManager.setFocused(false);

  await launchApp();

  await waitFor(() => expect(focusManager.isFocused()).toBe(true));
});
