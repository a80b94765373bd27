jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// Expo Router's test library replaces Reanimated with this mock, which lacks the hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The Android implementation loads a font and sets state after the test's `act` scope has closed.
jest.mock("expo-symbols", () => ({
  SymbolView: () => null,
  unstable_getMaterialSymbolSourceAsync: async () => null,
}));

// The preset's mock of the native module lacks the Android method.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: async () => {},
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The hidden native header would duplicate the buttons of the header that tests inject.
jest.mock("react-native-screens", () => ({
  ...jest.requireActual("react-native-screens"),
  __esModule: true,
  ScreenStackHeaderLeftView: () => null,
  ScreenStackHeaderRightView: () => null,
}));

// FlashList draws no row until it has measured its viewport, and Jest has no layout.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// On Android the import needs a native module. Screen tests inject their own notification service.
jest.mock("expo-notifications", () => ({}));
