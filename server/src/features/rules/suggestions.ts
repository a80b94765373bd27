import { desc, like, sql } from "drizzle-orm";

import type { Database } from "../../db/database.ts";
import { getTableChecksum } from "../../db/table-checksum.ts";
import { cves } from "../cves/tables.ts";
import { foldText } from "./keyword.ts";
import { MAX_KEYWORD_LENGTH } from "./schemas.ts";
import { keywordSuggestions } from "./tables.ts";

const MAX_SUGGESTION_COUNT = 8;
const PLACEHOLDER_TERMS = new Set(["", "-", "*", "n/a", "unknown", "multiple products"]);

const cveChecksums = new WeakMap<Database, string>();

/** Rebuilds `keyword_suggestions`. Spellings that fold to one term share the most common one. */
async function rebuildSuggestions(db: Database): Promise<void> {
  const { rows } = await db.execute<{ name: string; cveCount: number }>(sql`
    select name, count(*)::int as "cveCount"
    from ${cves}, lateral (
      select distinct btrim(replace(name, '_', ' ')) as name
      from jsonb_to_recordset(${cves.affectedProducts} || coalesce(${cves.kevProduct}, '[]'))
          as products(vendor text, product text),
        unnest(array[vendor, product]) as name
    ) as names
    where not ${cves.isRejected} and length(name) <= ${MAX_KEYWORD_LENGTH} and name !~ '[,"]'
    group by name order by count(*) desc, name collate "C"`);

  const suggestions = new Map<string, { term: string; name: string; cve_count: number }>();
  for (const { name, cveCount } of rows) {
    const term = foldText(name);
    if (PLACEHOLDER_TERMS.has(term)) continue;
    const suggestion = suggestions.get(term) ?? { term, name, cve_count: 0 };
    suggestion.cve_count += cveCount;
    suggestions.set(term, suggestion);
  }
  const suggestionsJson = JSON.stringify([...suggestions.values()]);

  await db.execute(sql`
    with latest as (
      select * from json_populate_recordset(null::${keywordSuggestions}, ${suggestionsJson})
    ), removed as (
      delete from ${keywordSuggestions} as stored
      where not exists (select from latest where latest.term = stored.term)
    )
    insert into ${keywordSuggestions} select * from latest except select * from ${keywordSuggestions}
    on conflict (term) do update set name = excluded.name, cve_count = excluded.cve_count`);
}

/** Does nothing if `cves` is unchanged since this process last rebuilt the suggestions. */
export async function refreshSuggestions(db: Database): Promise<void> {
  const checksum = await getTableChecksum(db, cves);
  if (cveChecksums.get(db) === checksum) return;
  await rebuildSuggestions(db);
  cveChecksums.set(db, checksum);
}

/** The vendor and product names that start with `prefix`, those with the most CVEs first. */
export async function findSuggestions(
  db: Database,
  prefix: string,
): Promise<{ name: string; cveCount: number }[]> {
  const term = foldText(prefix.replaceAll(/["“”]/g, ""));
  if (term === "") return [];
  return db
    .select({ name: keywordSuggestions.name, cveCount: keywordSuggestions.cveCount })
    .from(keywordSuggestions)
    .where(like(keywordSuggestions.term, `${term.replaceAll(/[\\%]/g, "\\$&")}%`))
    .orderBy(desc(keywordSuggestions.cveCount), keywordSuggestions.term)
    .limit(MAX_SUGGESTION_COUNT);
}
