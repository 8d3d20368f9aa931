import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_HEIGHT = 640;

/** Tells whether the window is too short, at the user's text size, for the figures and the large buttons. */
export function useIsCompactDeck() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}
