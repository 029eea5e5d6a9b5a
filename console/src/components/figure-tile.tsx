import type { Tone } from "@kvarter/core/colors";
import type { LucideIcon } from "lucide-react";
import { usePhrases } from "@/i18n/language";
import { IconTile } from "./badge";

interface Props {
  label: string;
  /** Left out while it is being counted. */
  count: number | undefined;
  tone: Tone;
  /** Left out where many tiles must share a row. */
  icon?: LucideIcon;
  chosen: boolean;
  onChoose(): void;
}

/** A count that shows what it counts when pressed. */
export function FigureTile({ label, count, tone, icon, chosen, onChoose }: Props) {
  const { number } = usePhrases();
  const shownTone = count ? tone : "neutral";
  return (
    <button
      type="button"
      data-tone={shownTone}
      aria-pressed={chosen}
      onClick={onChoose}
      className="flex flex-auto items-center gap-3 rounded-row border bg-card bg-linear-to-br from-tone/8 to-60% px-3.5 py-2 sm:py-3 text-left transition duration-200 hover:border-tone/40 aria-pressed:border-tone aria-pressed:from-tone/20 motion-safe:hover:-translate-y-px"
    >
      {icon && (
        <span className="max-xl:hidden">
          <IconTile tone={shownTone} icon={icon} />
        </span>
      )}
      <span className="flex flex-1 justify-between gap-x-3 max-sm:items-center sm:flex-col">
        <span className="caps text-muted-foreground">{label}</span>{" "}
        <span className="text-xl/7 sm:text-2xl/7 font-bold tracking-[-0.03em] text-tone tabular-nums">
          {count === undefined ? "–" : number(count)}
        </span>
      </span>
    </button>
  );
}
