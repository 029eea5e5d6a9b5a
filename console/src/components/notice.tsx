import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";

const ICONS = { info: Info, good: CircleCheck, caution: TriangleAlert, bad: CircleAlert };

interface Props {
  tone: keyof typeof ICONS;
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone, title, action, children }: Props) {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === "bad" ? "alert" : "status"}
      data-tone={tone}
      className="toned flex flex-wrap items-center gap-3 rounded-row bg-tone/8 px-4 py-3"
    >
      <div className="flex min-w-0 flex-1 basis-56 gap-3">
        <Icon className="mt-0.5" />
        <div className="min-w-0 wrap-anywhere">
          <p className="font-semibold">{title}</p>
          {children && <div className="mt-0.5 text-[13px]/5 text-foreground">{children}</div>}
        </div>
      </div>
      {action}
    </div>
  );
}
