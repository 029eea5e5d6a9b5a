/** Items whose keys are equal as JSON, in the order in which each key first comes. */
export function groupsOf<Item>(items: readonly Item[], key: (item: Item) => unknown) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const name = JSON.stringify(key(item));
    if (groups.has(name)) groups.get(name)!.push(item);
    else groups.set(name, [item]);
  }
  return [...groups.values()];
}
