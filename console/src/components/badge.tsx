import type { Tone } from "@kvarter/core/colors";
import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

interface Props {
  tone: Tone;
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone, icon: Icon, children }: Props) {
  return (
    <span
      data-tone={tone}
      className="toned inline-flex h-6 shrink-0 items-center gap-1.5 rounded-full px-2.5 text-xs font-semibold tracking-normal whitespace-nowrap"
    >
      {Icon ? <Icon className="size-3.5" /> : <span className="size-1.5 rounded-full bg-tone" />}
      {children}
    </span>
  );
}

export function IconTile({ tone, icon: Icon }: { tone: Tone; icon: LucideIcon }) {
  return (
    <span
      data-tone={tone}
      className="toned grid size-9 shrink-0 place-items-center rounded-control border-tone/20"
    >
      <Icon />
    </span>
  );
}
