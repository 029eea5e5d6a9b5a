import { DAY_MINUTES, type DayBand, type DayChart } from "@kvarter/core";
import { bandFill } from "@kvarter/core/colors";
import { twMerge } from "tailwind-merge";
import { usePhrases } from "@/i18n/language";
import { useScheme } from "@/services/preferences";

const across = (minutes: number) => `${(minutes / DAY_MINUTES) * 100}%`;

function Band({ band }: { band: DayBand }) {
  const { startMinute, endMinute, terms } = band;
  const scheme = useScheme();
  const phrases = usePhrases();
  return (
    <div
      title={`${phrases.window({ start: startMinute, end: endMinute })}: ${phrases.terms(terms)}`}
      className="absolute inset-y-0 flex flex-wrap justify-center overflow-hidden rounded-md border-x border-transparent bg-clip-padding before:h-full"
      style={{
        left: across(startMinute),
        width: across(endMinute - startMinute),
        backgroundColor: bandFill(scheme, band),
      }}
    >
      {/* A label that is too wide wraps to a second line, which is out of sight. */}
      <span className="flex h-full items-center text-xs font-medium whitespace-nowrap">
        {phrases.bandLabels(terms)[0]}
      </span>
    </div>
  );
}

interface Props {
  chart: DayChart;
  markedMinute?: number;
  className?: string;
}

export function DayBar({ chart, markedMinute, className }: Props) {
  return (
    <div
      role="img"
      aria-label={usePhrases().dayChart(chart)}
      className={twMerge("relative h-5.5", className)}
    >
      {chart.bands.map((band) => (
        <Band key={band.startMinute} band={band} />
      ))}
      {markedMinute !== undefined && (
        <div
          className="absolute -inset-y-1 w-0.5 rounded-full bg-foreground"
          style={{ left: across(markedMinute) }}
        />
      )}
    </div>
  );
}

export function Ticks({ minutes }: { minutes: number[] }) {
  const { tick } = usePhrases();
  return (
    <div
      aria-hidden
      className="relative mt-1.5 h-4 font-mono text-xs text-muted-foreground empty:hidden"
    >
      {minutes.map((minute) => (
        <span key={minute} className="absolute -translate-x-1/2" style={{ left: across(minute) }}>
          {tick(minute)}
        </span>
      ))}
    </div>
  );
}
