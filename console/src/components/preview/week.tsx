import { weekChart, weekdayOf, type CalendarDay, type Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { twMerge } from "tailwind-merge";
import { usePhrases } from "@/i18n/language";
import { DayBar, Ticks } from "./day-bar";

const HOURS = [4, 8, 12, 16, 20];

/** Seven days from `day`, as on a phone, and a holiday. Earlier days may have had other rules. */
export function Week({ timeline, day }: { timeline: Timeline; day: CalendarDay }) {
  const { t } = useTranslation("rules");
  const { dayName, names } = usePhrases();
  const { days, nextHoliday } = weekChart(timeline, day);
  return (
    <div className="grid grid-cols-[auto_1fr] gap-x-2">
      <dl aria-label={t("preview.week")} className="col-span-2 grid grid-cols-subgrid gap-y-1">
        {[...days, ...(nextHoliday ? [nextHoliday] : [])].map((chart) => (
          <div key={chart.day} className="col-span-2 grid grid-cols-subgrid items-center">
            <dt
              title={chart.holiday ? names.holiday[chart.holiday] : undefined}
              className={twMerge(
                "text-xs text-muted-foreground",
                chart.day === day && "font-semibold text-accent",
              )}
            >
              {chart.holiday ? t("preview.holiday") : dayName(weekdayOf(chart.day))}
            </dt>
            <dd>
              <DayBar chart={chart} />
            </dd>
          </div>
        ))}
      </dl>
      <div className="col-start-2">
        <Ticks minutes={HOURS.map((hour) => hour * 60)} />
      </div>
    </div>
  );
}
