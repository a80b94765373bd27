import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { deviceNotifications } from "@/services/device/device-notifications";
import { registerNotificationHandlers } from "@/services/device/notification-handlers";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1, Failed: 2 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

function runPushTask(data: object) {
  registerNotificationHandlers();
  const [, runTask] = (defineTask as jest.Mock).mock.calls[0];
  return runTask({ data, error: null });
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["undetermined", { granted: false, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: false }],
])("the permission is %s for %j", async (expectedStatus, permissions) => {
  mocks.getPermissionsAsync.mockResolvedValue(permissions);

  expect(await deviceNotifications.getPermissionStatus()).toBe(expectedStatus);
});

test("the alerts channel exists before the prompt, on Android only", async () => {
  let channelIdsAtPrompt: string[] | undefined;
  mocks.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = mocks.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await deviceNotifications.requestPermission();

  expect(channelIdsAtPrompt).toEqual(Platform.OS === "android" ? ["alerts"] : []);
});

test("the tap that launched the app is delivered and then cleared", () => {
  const data = { type: "summary" };
  mocks.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  deviceNotifications.addTapListener(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a badge count of 0 is not set on Android, where it would cancel every notification", async () => {
  await deviceNotifications.setBadgeCount(0);

  expect(mocks.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === "ios" ? [[0]] : []);
});

test("the background task sets the badge from a push", async () => {
  await runPushTask({ notification: null, data: { dataString: '{"badge":4}' } });

  expect(mocks.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === "ios" ? [[4]] : []);
});

test("the background task leaves the badge unchanged for a tap", async () => {
  await runPushTask({ actionIdentifier: "default", notification: {} });

  expect(mocks.setBadgeCountAsync).not.toHaveBeenCalled();
});
