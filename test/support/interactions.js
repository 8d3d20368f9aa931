import { setTimeout as waitForDuration } from "node:timers/promises";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

// Lets the queries and stores of a screen that has just opened deliver their results.
const RENDER_DELAY_MS = 20;

// The action sheet ignores presses until its opening animation has ended.
function isInAnimatingSheet(element) {
  return Boolean(element) && (element.instance?.state?.isAnimating || isInAnimatingSheet(element.parent));
}

/** Waits for the control with this `role` and accessible `name`, and presses it. */
export async function pressControl(role, name) {
  await screen.findByRole(role, { name });
  await act(() => waitForDuration(RENDER_DELAY_MS));
  await waitFor(() => expect(isInAnimatingSheet(screen.getByRole(role, { name }))).toBe(false));
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Answers the Android dialog that is open, with `date` or, without one, by dismissing it. */
export function answerAndroidDialog(date) {
  const [{ onValueChange, onDismiss }] = DateTimePickerAndroid.open.mock.lastCall;
  return act(async () => (date ? onValueChange({}, date) : onDismiss()));
}

/** Sets the DateTimeField labelled `label` to a local date-time, through the platform's picker. */
export async function pickDateTime(label, localDateTime) {
  const date = new Date(`${localDateTime}Z`);
  await pressButton(new RegExp(`^${label}, `));
  if (Platform.OS === "ios") {
    fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, date);
    await pressButton("Confirm");
  } else {
    await answerAndroidDialog(date);
    await answerAndroidDialog(date);
  }
}

export async function selectArea(name) {
  await pressButton(/^Area: /);
  await typeText("Département, number or region", name);
  await pressControl("radio", name);
}

/** Delivers `url` to the running App, as the operating system does for a tapped link. */
export function openLink(url) {
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => onUrl({ url }));
}
