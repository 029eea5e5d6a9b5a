import { FUELS, VEHICLE_SIZES, instantAt, wallClock } from "@kvarter/core";
import type { CalendarDay, Timeline, VehicleTraits } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { useOperatorName } from "@/components/record/operator-names";
import { usePhrases } from "@/i18n/language";
import { MomentInputs } from "./moment-inputs";
import { PhoneCard } from "./phone-card";
import { Week } from "./week";

const VEHICLES = VEHICLE_SIZES.flatMap((size) => FUELS.map((fuel) => ({ size, fuel })));

interface Props {
  name: string;
  operatorId: string;
  about?: string;
  /** The day to show first. By default, today. */
  day?: CalendarDay;
  timelineFor(vehicle: VehicleTraits | null): Timeline;
  /** Set while the form holds a rule that cannot be read. */
  outdated: boolean;
}

export function PreviewPanel({ name, operatorId, about, day, timelineFor, outdated }: Props) {
  const { t } = useTranslation("rules");
  const { names } = usePhrases();
  const operator = useOperatorName()(operatorId);
  const [at, setAt] = useState(() =>
    day ? instantAt(day, wallClock(Date.now()).minute) : Date.now(),
  );
  const [vehicle, setVehicle] = useState<VehicleTraits | null>(null);
  const timeline = timelineFor(vehicle);

  return (
    <Panel
      title={t("preview.title")}
      about={outdated ? t("preview.outdated") : (about ?? t("preview.about"))}
    >
      <div className="flex flex-wrap gap-2">
        <MomentInputs at={at} onChange={setAt} />
        <Select
          aria-label={t("preview.vehicle")}
          blank={t("preview.anyVehicle")}
          choices={VEHICLES.map(({ size, fuel }, index) => ({
            value: `${index}`,
            label: `${names.size[size]} · ${names.fuel[fuel]}`,
          }))}
          onChange={({ target }) => setVehicle(VEHICLES[parseInt(target.value)] ?? null)}
          className="flex-1 basis-32 text-[13px]"
        />
      </div>
      <div className={`flex flex-col gap-4 transition ${outdated ? "grayscale" : ""}`}>
        <PhoneCard
          name={name.trim() || t("preview.unnamed")}
          operator={operator}
          timeline={timeline}
          at={at}
        />
        <Week timeline={timeline} day={wallClock(at).day} />
      </div>
    </Panel>
  );
}
