import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Alert, Platform, ScrollView, Share } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_END_PADDING } from "@/components/ui/screen-insets";
import { createDeviceServices } from "@/services/device/device-services";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import {
  chooseHeaderMenuItem,
  getHeader,
  getTab,
  getTopScreen,
  goBackNatively,
  pressHeaderButton,
  selectTab,
  typeInSearchBar,
} from "./support/native-bars";
import { renderApp, type RenderAppOptions } from "./support/render-app";
import { getLastSearch } from "./support/search-screen";
import { advanceTime, enterText, pressButton } from "./support/user-steps";

jest.unmock("react-native-screens");

const IS_IOS = Platform.OS === "ios";
const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const item = buildItem({ id: "0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10", title: "Gateway advisory" });

/** Starts the app with the native bars, dialogs and share sheet, and one unread alert. */
async function renderOnDevice(options: RenderAppOptions = {}) {
  const { chrome, dialogs, sharing } = createDeviceServices("http://api.test");
  const notifications = createMemoryNotifications();
  const app = await renderApp({
    ...options,
    services: { chrome, dialogs, sharing, notifications },
    seed: (api) => {
      api.state.items = [item];
      api.state.alerts = [buildAlert({ item })];
    },
  });
  await advanceTime();
  return { ...app, notifications };
}

async function pressAlertButton(text: string) {
  const [, , buttons] = jest.mocked(Alert.alert).mock.lastCall!;
  await act(async () => buttons!.find((button) => button.text === text)!.onPress!());
  await advanceTime();
}

function getTopList() {
  return within(getTopScreen()).UNSAFE_getByType(FlashList);
}

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
  jest.spyOn(Alert, "alert").mockReset();
});

describe("tabs", () => {
  test.each(["Products", "Alerts", "Compliance", "Search"])(
    "%s opens under its title",
    async (title) => {
      const { getPathname } = await renderOnDevice();

      await selectTab(title);

      expect([getPathname(), getHeader().props.title]).toEqual([`/${title.toLowerCase()}`, title]);
    },
  );

  test.each(["feed", "products", "alerts", "compliance", "search"])(
    "the account button of %s opens Settings",
    async (tabName) => {
      await renderOnDevice({ route: `/${tabName}` });

      await pressHeaderButton("Settings");

      expect(getHeader().props.title).toBe("Settings");
    },
  );

  test("Alerts shows the unread count", async () => {
    await renderOnDevice();

    expect(getTab("Alerts").props.badgeValue).toBe("1");
  });

  test("signing in navigates to the feed", async () => {
    await renderOnDevice({ isSignedIn: false, route: "/sign-in" });
    await enterText("Email", "reader@example.com");
    await enterText("Password", "correct horse battery");

    await pressButton("Sign in");

    expect(getHeader().props.title).toBe("Latest");
  });
});

test("the product picker's invitation has Skip in place of Close", async () => {
  const { getPathname } = await renderOnDevice({ route: "/add-products?isInvitation=true" });
  await expect(pressHeaderButton("Close")).rejects.toThrow("Close");

  await pressHeaderButton("Skip");

  expect(getPathname()).toBe("/feed");
});

describe("the feed", () => {
  test("changes its view from the header's menu", async () => {
    await renderOnDevice();

    await chooseHeaderMenuItem("Views", "Exploited");

    expect(getHeader().props.title).toBe("Exploited");
  });

  test("opens an item, and returns with the system's Back", async () => {
    const { getPathname } = await renderOnDevice();
    fireEvent.press(within(getTopScreen()).getByRole("button", { name: /Gateway advisory/ }));
    await advanceTime();
    expect(getPathname()).toBe(`/items/${item.id}`);

    await goBackNatively();

    expect(getPathname()).toBe("/feed");
  });
});

test("an item's Share button opens the system's sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderOnDevice({ route: `/items/${item.id}` });

  await pressHeaderButton("Share");

  expect(share).toHaveBeenCalledWith({
    message: `Gateway advisory\nhttp://api.test/share/items/${item.id}`,
  });
});

describe("the rule editor", () => {
  async function startRule() {
    const app = await renderOnDevice({ route: "/alerts" });
    await pressHeaderButton("New rule");
    await enterText("Rule name", "Web servers");
    return app;
  }

  test("saves from the header", async () => {
    const { api, getPathname } = await startRule();

    await pressHeaderButton("Save");

    expect(api.state.rules).toMatchObject([{ name: "Web servers" }]);
    expect(getPathname()).toBe("/alerts");
  });

  test.each([
    ["Keep editing", "/rule"],
    ["Discard", "/alerts"],
  ])(
    "requests confirmation on Close, and %s navigates to %s",
    async (buttonName, expectedPathname) => {
      const { getPathname } = await startRule();
      await pressHeaderButton("Close");

      await pressAlertButton(buttonName);

      expect(getPathname()).toBe(expectedPathname);
    },
  );

  test.each([{ type: "item", itemId: item.id }, { type: "summary" }])(
    "keeps its text when the push %j is opened over it and closed",
    async (data) => {
      const { notifications } = await startRule();
      act(() => notifications.emitTap(data));
      await advanceTime();

      await pressHeaderButton("Close");

      expect(screen.getByLabelText("Rule name")).toHaveDisplayValue("Web servers");
    },
  );

  test("may scroll back beneath the transparent header when the keyboard closes", async () => {
    await startRule();

    const [page] = within(getTopScreen()).UNSAFE_getAllByType(ScrollView);

    expect(page!.props).toMatchObject({
      scrollToOverflowEnabled: IS_IOS,
      mode: IS_IOS ? "layout" : "insets",
    });
  });
});

describe("search", () => {
  test("searches for the text typed into the bar", async () => {
    const { api } = await renderOnDevice({ route: "/search" });

    await typeInSearchBar("gateway");

    expect(getLastSearch(api)?.get("q")).toBe("gateway");
  });

  test("new results start below the header", async () => {
    await renderOnDevice({ route: "/search" });
    await typeInSearchBar("gateway");
    act(() => getTopScreen().props.onHeaderHeightChange({ nativeEvent: { headerHeight: 150 } }));
    await advanceTime();
    const [scrollView] = within(getTopList()).UNSAFE_getAllByType(ScrollView);
    const size = { width: 400, height: 900 };
    fireEvent.scroll(scrollView!, {
      nativeEvent: { contentOffset: { x: 0, y: 300 }, contentSize: size, layoutMeasurement: size },
    });

    await typeInSearchBar("advisory");

    expect(scrollView!.instance.scrollTo).toHaveBeenLastCalledWith({
      x: 0,
      y: IS_IOS ? -150 : 0,
      animated: false,
    });
  });
});

describe("the bottom inset", () => {
  test("is applied by the tab bar on a tab", async () => {
    await renderOnDevice();

    expect(getTopList().props.contentContainerStyle.paddingBottom).toBe(CONTENT_END_PADDING);
  });

  test("pads a screen above the tabs on Android, and is automatic on iOS", async () => {
    await renderOnDevice({ route: "/inbox" });

    const expectedPadding = CONTENT_END_PADDING + (IS_IOS ? 0 : INSETS.bottom);
    expect(getTopList().props.contentContainerStyle.paddingBottom).toBe(expectedPadding);
  });
});

test("the preview's header clears the top inset", async () => {
  await renderApp();

  expect(screen.getByTestId("stack-header")).toHaveStyle({ paddingTop: INSETS.top + 12 });
});
