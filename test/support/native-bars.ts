import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";

import { getDialog } from "./screen-queries";
import { advanceTime } from "./user-steps";

// Jest draws no native bar. These steps read the props that the app gives the native views, and
// raise the events that those views would.

type HostView = typeof screen.root;

const TAB_TYPE = Platform.OS === "ios" ? "RNSTabsScreenIOS" : "RNSTabsScreenAndroid";
const TAB_HOST_TYPE = Platform.OS === "ios" ? "RNSTabsHostIOS" : "RNSTabsHostAndroid";

function findViews(type: string, root: HostView = screen.UNSAFE_root): HostView[] {
  return root.findAll((view: HostView) => view.type === type);
}

async function emitEvent(view: HostView, handlerName: string, nativeEvent: object): Promise<void> {
  await act(async () => view.props[handlerName]({ nativeEvent }));
  await advanceTime();
}

export function getTab(title: string): HostView {
  return findViews(TAB_TYPE).find((tab) => tab.props.title === title)!;
}

export function selectTab(title: string): Promise<void> {
  return emitEvent(findViews(TAB_HOST_TYPE)[0]!, "onTabSelected", {
    selectedScreenKey: getTab(title).props.screenKey,
    provenance: 1,
    actionOrigin: "user",
  });
}

/** Returns the last screen of the first stack in `root`, without descending into nested stacks. */
function getLastScreen(root: HostView): HostView {
  const isScreen = (view: HostView) => /^RNS(Modal)?Screen$/.test(view.type);
  return root.findAll(isScreen, { deep: false }).at(-1);
}

/** Returns the screen in front. The screens beneath it, and those of every tab, stay mounted. */
export function getTopScreen(): HostView {
  const rootScreen = getLastScreen(screen.UNSAFE_root);
  const [tabHost] = findViews(TAB_HOST_TYPE, rootScreen);
  if (!tabHost) return rootScreen;
  const { selectedScreenKey } = tabHost.props.navStateRequest;
  return getLastScreen(
    findViews(TAB_TYPE).find((tab) => tab.props.screenKey === selectedScreenKey),
  );
}

export function getHeader(): HostView {
  return findViews("RNSScreenStackHeaderConfig", getTopScreen()).find(
    (header) => !header.props.hidden,
  )!;
}

function getBarButtonItem(label: string) {
  const { headerLeftBarButtonItems = [], headerRightBarButtonItems = [] } = getHeader().props;
  const item = [...headerLeftBarButtonItems, ...headerRightBarButtonItems].find(
    ({ title, accessibilityLabel }) => (accessibilityLabel ?? title) === label,
  );
  if (!item) throw new Error(`The header has no bar button item with the label "${label}".`);
  return item;
}

export async function pressHeaderButton(label: string): Promise<void> {
  if (Platform.OS === "ios") {
    const { buttonId } = getBarButtonItem(label);
    return emitEvent(getHeader(), "onPressHeaderBarButtonItem", { buttonId });
  }
  fireEvent.press(within(getHeader()).getByRole("button", { name: label }));
  await advanceTime();
}

export async function chooseHeaderMenuItem(menuLabel: string, itemLabel: string): Promise<void> {
  if (Platform.OS === "ios") {
    const { items } = getBarButtonItem(menuLabel).menu;
    const { menuId } = items.find(({ title }: { title: string }) => title === itemLabel);
    return emitEvent(getHeader(), "onPressHeaderBarButtonMenuItem", { menuId });
  }
  await pressHeaderButton(menuLabel);
  fireEvent.press(getDialog().getByText(itemLabel));
  await advanceTime();
}

export async function typeInSearchBar(text: string): Promise<void> {
  if (Platform.OS === "ios") {
    await emitEvent(findViews("RNSSearchBar", getHeader())[0]!, "onChangeText", { text });
  } else {
    fireEvent.changeText(within(getTopScreen()).getByRole("searchbox"), text);
    await advanceTime();
  }
  await advanceTime();
}

/**
 * The header's back button or the swipe, which the native stack reports after the screen is
 * dismissed.
 */
export function goBackNatively(): Promise<void> {
  return emitEvent(getTopScreen(), "onDismissed", { dismissCount: 1 });
}
