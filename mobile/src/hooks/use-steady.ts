import { useMemo, useState } from "react";
import { shallow } from "zustand/shallow";

function steadier<Item extends { key: string }>(alike: (a: Item, b: Item) => boolean) {
  let last: Item[] = [];
  return (items: Item[]) => {
    const known = new Map(last.map((item) => [item.key, item]));
    const next = items.map((item) => {
      const twin = known.get(item.key);
      return twin && alike(twin, item) ? twin : item;
    });
    if (!shallow(next, last)) last = next;
    return last;
  };
}

/** Keeps each item, and the list, the same object while it is unchanged, so that it is not redrawn. */
export function useSteady<Item extends { key: string }>(
  items: Item[],
  alike: (a: Item, b: Item) => boolean = shallow,
): Item[] {
  const [steady] = useState(() => steadier(alike));
  return useMemo(() => steady(items), [steady, items]);
}
