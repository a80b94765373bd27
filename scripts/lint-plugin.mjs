import path from "node:path";

/** A server feature may import from the features before it. A call the other way is a job. */
const FEATURE_ORDER = [
  "idempotency",
  "entitlements",
  "auth",
  "sources",
  "products",
  "cves",
  "follows",
  "epss",
  "frameworks",
  "items",
  "stories",
  "bookmarks",
  "share",
  "search",
  "rules",
  "alerts",
  "digests",
  "orgs",
  "decisions",
  "tasks",
  "compliance",
  "billing",
  "account",
  "legal",
  "ingestion",
  "secrets",
  "metrics",
];

/** Declarations without logic, which any feature may import. */
const SHARED_FILE_NAMES = ["jobs.ts", "schemas.ts", "tables.ts"];

function getFeatureName(filePath) {
  return /[\\/]src[\\/]features[\\/]([^\\/]+)/.exec(filePath)?.[1];
}

const featureOrderRule = {
  create(context) {
    const importerName = getFeatureName(context.filename);

    function checkProgram(node) {
      if (FEATURE_ORDER.includes(importerName)) return;
      context.report({ node, message: `Add "${importerName}" to FEATURE_ORDER.` });
    }

    function checkImport({ source }) {
      if (!source?.value?.startsWith(".")) return;
      const importedPath = path.resolve(path.dirname(context.filename), source.value);
      if (SHARED_FILE_NAMES.includes(path.basename(importedPath))) return;
      const importedName = getFeatureName(importedPath);
      if (FEATURE_ORDER.indexOf(importedName) <= FEATURE_ORDER.indexOf(importerName)) return;
      const message = `"${importerName}" precedes "${importedName}" in FEATURE_ORDER, so it must not import from it.`;
      context.report({ node: source, message });
    }

    return {
      Program: checkProgram,
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportAllDeclaration: checkImport,
      ExportNamedDeclaration: checkImport,
    };
  },
};

export default { meta: { name: "sevline" }, rules: { "feature-order": featureOrderRule } };
