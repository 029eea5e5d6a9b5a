import type { SharingZone } from "@kvarter/core";
import { xor } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Checkbox } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { Paging } from "@/components/paging";
import { RecordId } from "@/components/record/record-id";
import { ZoneLocation } from "@/components/record/zone-location";
import { PriceYear } from "./price-year";

const ZONES_AT_A_TIME = 20;

interface Props {
  zones: SharingZone[];
  chosenIds: string[];
  onChoose(zoneIds: string[]): void;
}

export function AffectedZonesPanel({ zones, chosenIds, onChoose }: Props) {
  const { t } = useTranslation("prices");
  const [page, setPage] = useState(1);
  const all = chosenIds.length === zones.length;
  return (
    <Panel
      flush
      title={t("reach.title")}
      about={t("reach.about", { count: zones.length })}
      actions={
        zones.length > 1 && (
          <Button size="small" onClick={() => onChoose(all ? [] : zones.map(({ id }) => id))}>
            {t(all ? "reach.none" : "reach.all")}
          </Button>
        )
      }
    >
      <ul className="divide-y">
        {zones.slice((page - 1) * ZONES_AT_A_TIME, page * ZONES_AT_A_TIME).map((zone) => (
          <li key={zone.id} className="flex items-center gap-3 px-4 py-1.5 sm:px-5">
            <Checkbox
              label={zone.name}
              hint={
                <>
                  <ZoneLocation {...zone} />
                  <RecordId id={zone.id} />
                </>
              }
              className="min-w-0 flex-1 wrap-anywhere"
              checked={chosenIds.includes(zone.id)}
              onChange={() => onChoose(xor(chosenIds, [zone.id]))}
            />
            <PriceYear year={zone.priceYear} />
          </li>
        ))}
      </ul>
      <Paging page={page} pageSize={ZONES_AT_A_TIME} total={zones.length} onTurn={setPage} />
    </Panel>
  );
}
