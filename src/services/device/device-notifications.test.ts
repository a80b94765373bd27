import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { deviceNotifications } from "@/services/device/device-notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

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
