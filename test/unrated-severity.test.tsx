import { waitFor } from "@testing-library/react-native";

import { buildRule } from "../dev/in-memory-api/features/rules";
import { renderApp } from "./support/render-app";
import { renderEditor } from "./support/render-rules";
import { findButton, findChip } from "./support/screen-queries";
import { getLastSearch } from "./support/search-screen";
import { pressButton, pressCheckbox } from "./support/user-steps";

test("the feed can be filtered to unrated items", async () => {
  const { api, user } = await renderApp({ route: "/feed" });

  await user.press(await findChip("Unrated"));

  await waitFor(() =>
    expect(api.getRequests("GET /items").at(-1)?.query.get("severity")).toBe("unknown"),
  );
});

test("a search can be filtered to unrated items", async () => {
  const { api, user } = await renderApp({ route: "/search" });
  await user.press(await findButton("Filters"));

  await user.press(await findChip("Unrated"));

  await waitFor(() => expect(getLastSearch(api)?.get("severity")).toBe("unknown"));
});

test("a rule can include unrated items", async () => {
  const { api } = await renderEditor({ tier: "pro", rule: buildRule() });

  await pressCheckbox("Unrated");
  await pressButton("Save");

  expect(api.state.rules[0]?.severities).toEqual(["critical", "unknown"]);
});
