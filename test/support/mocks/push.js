jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  dismissNotificationAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: jest.fn(async () => ({
    type: jest.requireActual("react-native").Platform.OS,
    data: "device-token-0001",
  })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  const Notifications = jest.requireMock("expo-notifications");
  const { Platform } = jest.requireActual("react-native");
  // The status before the first request.
  const status = Platform.OS === "android" ? "denied" : "undetermined";
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted", canAskAgain: true });
});
