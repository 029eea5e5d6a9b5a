import { useId, type ComponentProps, type ReactNode } from "react";
import { twMerge } from "tailwind-merge";

export function Surface({ className, ...rest }: ComponentProps<"section">) {
  return (
    <section
      className={twMerge("washed min-w-0 overflow-clip rounded-panel border bg-card", className)}
      {...rest}
    />
  );
}

interface Props {
  title: string;
  about?: string;
  actions?: ReactNode;
  /** Lets a table or a map run to the edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Panel({ title, about, actions, flush, children }: Props) {
  const id = useId();
  return (
    <Surface aria-labelledby={id}>
      <div className="flex min-h-14 flex-wrap items-center justify-between gap-x-4 gap-y-2 border-b px-4 py-3 sm:px-5">
        <div className="min-w-0 flex-1 basis-40">
          <h2 id={id} className="text-base font-semibold tracking-[-0.02em]">
            {title}
          </h2>
          {about && <p className="text-[13px] text-muted-foreground">{about}</p>}
        </div>
        {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
      </div>
      <div className={twMerge("@container flex flex-col", !flush && "gap-4 p-4 sm:p-5")}>
        {children}
      </div>
    </Surface>
  );
}
