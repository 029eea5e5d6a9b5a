import type { ReactNode } from "react";

/** Fills what is left of the window, with the list scrolling. On a narrow screen the map comes last. */
export function ListBesideMap({ map, children }: { map: ReactNode; children: ReactNode }) {
  return (
    <div className="grid flex-1 grid-cols-1 grid-rows-[auto_24rem] lg:min-h-96 lg:grid-cols-[minmax(0,4fr)_minmax(0,3fr)] lg:grid-rows-1">
      <div className="@container flex flex-col max-lg:border-b lg:border-r lg:contain-size">
        {children}
      </div>
      {map}
    </div>
  );
}
