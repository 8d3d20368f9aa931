import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { pressButton, typeText } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

describe("the data export", () => {
  const commands = { exportAccountData: () => ({ json: '{"email":"camille@example.fr"}' }) };

  test("opens the share sheet with one JSON file", async () => {
    await renderScreen("Settings", { commands });

    await pressButton("Export my data");

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith("file:///cache/shared-files/pleins-phares-2027-04-08.json", {
        mimeType: "application/json",
        UTI: "public.json",
      }),
    );
    expect(File.prototype.write).toHaveBeenCalledWith('{"email":"camille@example.fr"}');
  });

  test("ignores a second press while the file is prepared", async () => {
    const { runCommand } = await renderScreen("DeleteAccount", { commands });
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Export my data");
    await screen.findByText("Preparing the file…");

    await pressButton("Export my data");

    expect(runCommand).toHaveBeenCalledTimes(1);
  });

  test("reports a missing connection", async () => {
    await renderScreen("DeleteAccount", { commands });
    setOnline(false);

    await pressButton("Export my data");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  test("requires the password", async () => {
    await renderScreen("DeleteAccount");

    await pressButton("Delete my account");

    expect(await screen.findByText("Enter your password.")).toBeOnTheScreen();
  });

  test("sends nothing when the confirmation is cancelled", async () => {
    const { runCommand } = await renderScreen("DeleteAccount");
    await typeText("Password", "pleins-phares");
    await pressButton("Delete my account");

    await pressButton("Keep my account");

    await screen.findByRole("button", { name: "Delete my account", busy: false });
    expect(runCommand).not.toHaveBeenCalled();
  });
});
