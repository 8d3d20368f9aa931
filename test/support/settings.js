import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressButton } from "./interactions";

/** Selects `language` on the Settings screen, through the platform's picker. */
export async function pickLanguage(language) {
  if (Platform.OS === "ios") {
    await pressButton("Language");
  }
  const labelledElements = await screen.findAllByLabelText("Language");
  fireEvent(labelledElements.at(-1), "valueChange", language);
}
