import { QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/lib/api/query-keys";
import { restoreOfflineCache } from "@/lib/offline/offline-cache";
import { STORED_QUERIES } from "@/lib/offline/stored-queries";

import openApi from "../../../server/openapi.json";
import storedAlerts from "../../../test/fixtures/stored-alerts.json";
import { storeReleasedCache } from "../../../test/support/released-cache";

interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  allOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

const SCHEMAS = openApi.components.schemas as Record<string, Schema>;

/** Returns each required field that `value` lacks at any depth, as "Schema.field". */
function listMissingFields(value: unknown, schema: Schema, path = ""): string[] {
  if (typeof value !== "object" || value === null) return [];
  if (schema.$ref) {
    const name = schema.$ref.split("/").at(-1)!;
    return listMissingFields(value, SCHEMAS[name]!, name);
  }
  const { anyOf = [], allOf = [], items, properties = {}, required = [] } = schema;
  return [
    ...required.filter((field) => !(field in value)).map((field) => `${path}.${field}`),
    ...[...anyOf, ...allOf].flatMap((variant) => listMissingFields(value, variant, path)),
    ...Object.entries(value).flatMap(([field, child]) =>
      listMissingFields(child, items ?? properties[field] ?? {}, `${path}.${field}`),
    ),
  ];
}

async function restoreReleasedCache() {
  await storeReleasedCache();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await restoreOfflineCache(queryClient);
  return queryClient;
}

test.each([
  ["OfflineItem", queryKeys.items.offline],
  ["Me", queryKeys.me],
  ["AlertRule", queryKeys.rules.list],
  ["Digest", queryKeys.digest],
  ["Source", queryKeys.sources],
  ["Tag", queryKeys.tags],
  ["Framework", queryKeys.frameworks],
])("a stored %s is restored with every field of its current schema", async (name, queryKey) => {
  const queryClient = await restoreReleasedCache();

  const entries = [queryClient.getQueryData(queryKey) ?? []].flat();

  expect(entries).toHaveLength(1);
  expect(listMissingFields(entries[0], { $ref: name })).toEqual([]);
});

test("stored alerts are restored with every field of their current schema", () => {
  const { upgradeData } = STORED_QUERIES.find(({ queryKey }) => queryKey.includes("all"))!;
  const pageSchema = { properties: { items: { items: { $ref: "InboxEntry" } } } };

  const data = upgradeData(storedAlerts);

  expect(listMissingFields(data, { properties: { pages: { items: pageSchema } } })).toEqual([]);
});

test("the check reports a field that a nested value lacks", () => {
  expect(listMissingFields({ cves: [{}] }, { $ref: "OfflineItem" })).toContain("Cve.id");
});
