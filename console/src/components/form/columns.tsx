import type { ReactNode } from "react";

/** A form's panels, with a narrower column that stays in view beside them. */
export function Columns({ beside, children }: { beside: ReactNode; children: ReactNode }) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-[minmax(0,1fr)_22.5rem] xl:grid-cols-[minmax(0,1fr)_25rem]">
      <div className="flex flex-col gap-5">{children}</div>
      <div className="rounded-panel lg:sticky lg:top-18 lg:max-h-[calc(100dvh-10rem)] lg:overflow-y-auto">
        {beside}
      </div>
    </div>
  );
}
