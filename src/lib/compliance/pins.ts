interface Pinnable {
  id: string;
  isPinned: boolean;
}

/** Keeps the order within the pinned and the unpinned frameworks. */
export function sortPinnedFirst<Row extends Pinnable>(frameworks: Row[]): Row[] {
  return [
    ...frameworks.filter(({ isPinned }) => isPinned),
    ...frameworks.filter(({ isPinned }) => !isPinned),
  ];
}

export function applyPin<Row extends Pinnable>(
  frameworks: Row[],
  { id, isPinned }: Pinnable,
): Row[] {
  return frameworks.map((framework) =>
    framework.id === id ? { ...framework, isPinned } : framework,
  );
}
