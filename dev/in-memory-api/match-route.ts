interface RouteMatch<Key> {
  routeKey: Key;
  params: Record<string, string>;
}

/** Finds the key that matches a line such as "GET /items/7". Literal segments take precedence. */
export function matchRoute<Key extends string>(
  routeKeys: Key[],
  requestLine: string,
): RouteMatch<Key> | undefined {
  const matches = routeKeys.flatMap((routeKey) => {
    const pattern = new RegExp(`^${routeKey.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    const match = pattern.exec(requestLine);
    if (!match) return [];
    const entries = Object.entries(match.groups ?? {}).map(([name, value]) => [
      name,
      decodeURIComponent(value),
    ]);
    return [{ routeKey, params: Object.fromEntries(entries) }];
  });
  return matches.sort(
    (first, second) => Object.keys(first.params).length - Object.keys(second.params).length,
  )[0];
}
