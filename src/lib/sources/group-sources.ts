import { SOURCE_TYPE_LABELS, SOURCE_TYPES } from "@/constants/source-types";
import type { Schemas } from "@/lib/api/types";

type Source = Schemas["Source"];

interface SourceGroup {
  title: string;
  sources: Source[];
}

/** Groups the sources that match `filterText`: the delayed ones first, then the others by type. */
export function groupSources(sources: Source[], filterText: string): SourceGroup[] {
  const words = filterText.toLowerCase().split(/\s+/);
  const matches = sources.filter(({ name, shortName, type }) =>
    words.every((word) => `${name} ${shortName} ${type}`.toLowerCase().includes(word)),
  );
  const groups = [
    { title: "Delayed", sources: matches.filter((source) => source.status === "delayed") },
    ...SOURCE_TYPES.map((type) => ({
      title: SOURCE_TYPE_LABELS[type],
      sources: matches.filter((source) => source.type === type && source.status !== "delayed"),
    })),
  ];
  return groups.filter((group) => group.sources.length > 0);
}
