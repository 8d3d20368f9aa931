import { act, screen, waitFor } from "@testing-library/react-native";
import { createAccount, launchApp, publishGathering } from "../support/acceptance";
import { BORDEAUX, MARSEILLE } from "../support/builders";
import { pressControl, selectArea } from "../support/interactions";

const ALL_OF_FRANCE = { latitude: 46, longitude: 2, latitudeDelta: 12, longitudeDelta: 16 };

test("filter 33 shows only the pins of 33, even when the map shows all of France", async () => {
  const organiser = await createAccount("lea");
  await publishGathering(organiser, "marseille", { ...MARSEILLE, title: "Rasso du Prado" });
  await publishGathering(organiser, "bordeaux", { ...BORDEAUX, title: "Rasso des Quinconces" });
  await launchApp(await createAccount("max"));
  await pressControl("tab", "Map");
  await waitFor(() => expect(screen.getAllByTestId("marker")).toHaveLength(2));

  await selectArea("Gironde");
  act(() => screen.getByTestId("map").props.onRegionChangeComplete(ALL_OF_FRANCE));

  expect(screen.getByTestId("marker")).toHaveAccessibleName("Rasso des Quinconces");
});
