import { fireEvent, screen } from "@testing-library/react-native";

import { buildItem } from "../dev/in-memory-api/features/items";
import { buildRule, buildRulePreview } from "../dev/in-memory-api/features/rules";
import { buildSource } from "../dev/in-memory-api/features/sources";
import { renderEditor } from "./support/render-rules";
import {
  advanceTime,
  enterText,
  pressButton,
  pressCheckbox,
  setSwitch,
} from "./support/user-steps";

function renderProEditor(keywords: string[] = []) {
  return renderEditor({ tier: "pro", rule: buildRule({ keywords }) });
}

describe("keywords", () => {
  it("become chips when a list is pasted", async () => {
    await renderEditor();
    await enterText("Add a keyword", "nginx, apache\nhaproxy");

    expect(screen.getAllByRole("button", { name: /^Remove / })).toHaveLength(3);
  });

  it("become a chip on return", async () => {
    await renderEditor();
    await enterText("Add a keyword", "nginx");
    fireEvent(screen.getByLabelText("Add a keyword"), "submitEditing");
    await advanceTime();

    expect(screen.getByRole("button", { name: "Remove nginx" })).toBeOnTheScreen();
  });

  it("include the text left in the box when the rule is saved", async () => {
    const { api } = await renderProEditor(["openssl"]);
    await enterText("Add a keyword", "nginx");
    await pressButton("Save");

    expect(api.state.rules[0]?.keywords).toEqual(["openssl", "nginx"]);
  });

  it("switch to a whole word when tapped", async () => {
    const { api } = await renderProEditor(["shell"]);
    await pressCheckbox("Match shell as a whole word");
    await pressButton("Save");

    expect(api.state.rules[0]?.keywords).toEqual(['"shell"']);
  });

  it("of up to 4 characters start as a whole word", async () => {
    const { api } = await renderProEditor();
    await enterText("Add a keyword", "tor, ISE");
    await pressButton("Save");

    expect(api.state.rules[0]?.keywords).toEqual(['"tor"', '"ISE"']);
  });

  it("that are also excluded show a warning", async () => {
    await renderEditor({ tier: "pro", rule: buildRule({ excludeKeywords: ["nginx"] }) });
    await enterText("Add a keyword", "Nginx,");

    expect(screen.getByText("“Nginx” is both included and excluded")).toBeOnTheScreen();
  });

  it("that are stored as short substrings are offered as a whole word", async () => {
    await renderProEditor(["rce"]);
    await pressButton("Whole word");

    expect(screen.getByRole("checkbox", { name: "Match rce as a whole word" })).toBeChecked();
  });

  it("are completed by a product suggestion", async () => {
    const { api } = await renderProEditor();
    api.state.keywordSuggestions = [{ name: "FortiOS", cveCount: 12 }];
    await enterText("Add a keyword", "forti");
    await pressButton("FortiOS");
    await pressButton("Save");

    expect(api.state.rules[0]?.keywords).toEqual(["FortiOS"]);
  });

  it.each([
    [Array.from({ length: 51 }, (_, index) => `product ${index}`).join(), "up to 50 keywords"],
    ["x".repeat(81), "up to 80 characters"],
  ])("past a limit show an error (%#)", async (text, expectedMessage) => {
    await renderEditor();
    await enterText("Add a keyword", text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage, { exact: false });
  });
});

describe("the sources picker", () => {
  it("selects a whole group", async () => {
    const msrc = buildSource({ id: "msrc", name: "Microsoft", type: "vendor" });
    const { api } = await renderEditor({
      rule: buildRule(),
      seed: (api) => api.state.sources.push(msrc),
    });
    await pressButton("Sources, All 6");
    await pressButton("Select all: Vendor");
    await pressButton("Done");
    await pressButton("Save");

    expect(api.state.rules[0]?.sourceIds).toEqual(["cisco-psirt", "msrc"]);
  });

  it("omits a source that publishes no items", async () => {
    const metasploit = buildSource({ id: "metasploit", name: "Metasploit", publishesItems: false });
    await renderEditor({ seed: (api) => api.state.sources.push(metasploit) });
    await pressButton("Sources, All 5");

    expect(screen.queryByRole("checkbox", { name: "Metasploit" })).toBeNull();
  });

  it("filters by name", async () => {
    await renderEditor();
    await pressButton(/^Sources/);
    await enterText("Search sources", " cert");

    expect(screen.getByRole("checkbox", { name: "CERT-EU" })).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: "Cisco" })).toBeNull();
  });
});

it("saves every Pro condition", async () => {
  const { api } = await renderProEditor();
  await pressCheckbox("High");
  await pressButton(/^Excluded keywords/);
  await enterText("Add an excluded keyword", "webinar");
  await pressButton("Done");
  await pressButton(/^EPSS at least/);
  await pressCheckbox("10%");
  await pressButton("Done");
  await pressButton(/^Frameworks/);
  await pressCheckbox(/^PCI DSS/);
  await pressButton("Done");
  await pressButton(/^Exploitation/);
  await pressCheckbox(/^Known exploited only/);
  await pressButton("Done");
  await setSwitch("Affected products only", true);
  await pressButton("Save");

  expect(api.state.rules[0]).toMatchObject({
    severities: ["critical", "high"],
    excludeKeywords: ["webinar"],
    minEpss: 0.1,
    frameworks: ["pci-dss"],
    kevOnly: true,
    productsOnly: true,
  });
});

it("an exploitation level replaces “Known exploited only”", async () => {
  const { api } = await renderEditor({ tier: "pro", rule: buildRule({ kevOnly: true }) });
  await pressButton(/^Exploitation/);
  await pressCheckbox(/^Public exploit or worse/);
  await pressButton("Done");
  await pressButton("Save");

  expect(api.state.rules[0]).toMatchObject({ minExploitation: "weaponized", kevOnly: false });
});

describe("the preview", () => {
  it("shows the count, the bars' text equivalent and the latest items", async () => {
    const preview = { ...buildRulePreview([4, 0, 12]), latestItems: [buildItem()] };
    await renderEditor({ seed: (api) => (api.state.rulePreview = preview) });

    expect(screen.getByText("16 matches")).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Matches on 2 of the last 30 days.*12 matches/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Command injection in a VPN gateway")).toBeOnTheScreen();
  });

  it("warns about more than 10 alerts a day", async () => {
    const preview = { ...buildRulePreview([400]), isNoisy: true };
    await renderEditor({ seed: (api) => (api.state.rulePreview = preview) });

    expect(screen.getByText("More than 10 alerts a day")).toBeOnTheScreen();
  });

  it("sends one request for a burst of typing", async () => {
    const { api, user } = await renderEditor();
    await user.type(screen.getByLabelText("Add a keyword"), "nginx");
    await advanceTime();

    expect(api.getRequests("POST /rules/preview")).toMatchObject([
      { body: { keywords: [] } },
      { body: { keywords: ["nginx"] } },
    ]);
  });

  it("can be retried after a failure", async () => {
    await renderEditor({ seed: (api) => api.failNext("POST /rules/preview") });
    await pressButton("Try again");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });
});
