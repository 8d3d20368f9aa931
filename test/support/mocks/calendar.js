jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  const Calendar = jest.requireMock("expo-calendar/legacy");
  Calendar.createEventInCalendarAsync.mockResolvedValue({ action: "done", id: null });
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
});
