import { act } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

/** Drags the Discover card of `vehicleId` by `translationX` points, and releases it at rest. */
export function dragCard(vehicleId, translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`pan-${vehicleId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
