import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { Cve, CveFollow } from "@/lib/api/types";

export interface FixStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

/** The status of the user's version of a product for the CVE. */
export function describeFollowStatus(follow: CveFollow): FixStatus {
  const { name, version, versionStatus, fixedVersion } = follow;
  if (version === null) {
    const detail = "Add your version to see if it's affected";
    return { icon: "product", tone: "accent", title: `You run ${name}`, detail };
  }
  switch (versionStatus) {
    case "affected": {
      const detail = fixedVersion
        ? `Update ${name} to ${fixedVersion}`
        : `No fix is stated for this ${name} version`;
      return { icon: "error", tone: "critical", title: `Your ${version} is affected`, detail };
    }
    case "not_listed": {
      const title = `Your ${version} isn't listed as affected`;
      return {
        icon: "checkCircle",
        tone: "accent",
        title,
        detail: `${name}, as the record stands today`,
      };
    }
    case "unknown": {
      const detail = `Sevline can't tell. Check ${name} against the versions below`;
      return { icon: "help", tone: "medium", title: `Your ${version} may be affected`, detail };
    }
    case null: {
      const detail = "Compare it with the versions below";
      return { icon: "product", tone: "accent", title: `You run ${name} ${version}`, detail };
    }
  }
}

/** A record that states no fixed version does not mean that the vendor has none. */
export function describeFixStatus({ publishedAt, fixes, references, solution }: Cve): FixStatus {
  if (publishedAt === null) {
    const detail =
      "Sevline has nothing from the CVE List or NVD for this id. If a record arrives, it appears here.";
    return { icon: "clock", tone: "neutral", title: "No record yet", detail };
  }
  if (fixes.some(({ fixedVersion }) => fixedVersion !== null)) {
    return { icon: "checkCircle", tone: "accent", title: "Fix available" };
  }
  const status = { icon: "info", tone: "neutral", title: "No fixed version stated" } as const;
  if (solution !== null) return { ...status, detail: "See the solution below" };
  if (references.some(({ kind }) => kind === "advisory")) {
    return { ...status, detail: "The vendor's advisory may name one" };
  }
  if (references.some(({ kind }) => kind === "patch")) {
    return { ...status, detail: "The record links to a patch" };
  }
  return { ...status, detail: "Ask the vendor if there is one" };
}
