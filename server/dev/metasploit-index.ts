interface ModuleFields {
  name: string;
  /** The path below `/modules/exploits`, without an extension. */
  slug: string;
  references: string[];
  type?: string;
}

export function getModulePath(slug: string): string {
  return `/modules/exploits/${slug}.rb`;
}

/** Builds Metasploit's `modules_metadata_base.json`. */
export function buildModuleIndex(modules: ModuleFields[]): object {
  return Object.fromEntries(
    modules.map(({ name, slug, references, type = "exploit" }) => [
      `${type}_${slug}`,
      { name, type, references, path: getModulePath(slug) },
    ]),
  );
}
