import { listNamedStoredCves } from "@/lib/offline/named-stored-cves";
import { parseSearchTerms } from "@/lib/search/search-terms";

import { buildCve } from "../../../dev/in-memory-api/features/cves";

const LOG4SHELL = buildCve({ id: "CVE-2021-44228", knownAs: ["Log4Shell"] });

function listNamedIds(query: string): string[] {
  return listNamedStoredCves([LOG4SHELL, LOG4SHELL], parseSearchTerms(query)).map(({ id }) => id);
}

test.each(["CVE-2021-44228", "cve 2021 44228 patch", "2021-44228", "log4shell"])(
  "%j matches the stored CVE once",
  (query) => {
    expect(listNamedIds(query)).toEqual([LOG4SHELL.id]);
  },
);

test.each(["CVE-2021-4422", "log4", ""])("%j matches no CVE", (query) => {
  expect(listNamedIds(query)).toEqual([]);
});
