import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { ScreenStackItem } from "react-native-screens";
import { createAccount, launchApp, quitApp } from "../support/acceptance";

jest.mock("expo-splash-screen");

test("hides the splash screen once the signed-out screen is rendered", async () => {
  SplashScreen.hide.mockImplementationOnce(() => screen.queryAllByText("Pleins Phares").length);

  await launchApp();

  await waitFor(() => expect(SplashScreen.hide).toHaveNthReturnedWith(1, 1));
});

test("hides the splash screen once the tabs of the active account are rendered", async () => {
  const lea = await createAccount("lea");
  await launchApp(lea);
  await waitFor(async () => expect(await AsyncStorage.getItem(`account:${lea.userId}:queries`)).toContain('"lea"'));
  await quitApp();
  SplashScreen.hide.mockClear().mockImplementationOnce(() => screen.queryAllByRole("tab").length);

  await launchApp();

  await waitFor(() => expect(SplashScreen.hide).toHaveNthReturnedWith(1, 5));
});

test("is focused when it mounts again in a runtime that was in the background", async () => {
  focusManager.setFocused(false);

  await launchApp();

  await waitFor(() => expect(focusManager.isFocused()).toBe(true));
});

test("turns off the full-screen back swipe of iOS", async () => {
  await launchApp();

  await screen.findByText("Pleins Phares");

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});
