import { DENMARK_BOUNDS, boundsAround, boundsContain, type LatLng } from "@kvarter/core";
import { useState, type ClipboardEvent } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/form/bound-fields";
import { BackdropMap } from "@/components/map/backdrop-map";
import { ZoneShapes } from "@/components/map/zone-shapes";
import { readCorner } from "@/components/outline/outline-text";
import { Panel } from "@/components/panel";
import { readDegrees } from "@/forms/typed-text";
import { CarParkPin } from "./car-park-pin";
import type { CarParkValues } from "./car-park-values";

export function LocationPanel() {
  const { t } = useTranslation(["carParks", "record"]);
  const { control, setValue } = useFormContext<CarParkValues>();
  const typed = useWatch({ control, name: "location" });
  const [timesTyped, setTimesTyped] = useState(0);
  const point = { lat: readDegrees(typed.lat) ?? NaN, lng: readDegrees(typed.lng) ?? NaN };
  const placed = boundsContain(DENMARK_BOUNDS, point);

  const place = ({ lat, lng }: LatLng) =>
    setValue("location", { lat: lat.toFixed(6), lng: lng.toFixed(6) }, { shouldDirty: true });

  /** Other maps copy a position as one text with both numbers. */
  function pasteBoth(event: ClipboardEvent) {
    const [lng = NaN, lat = NaN] = readCorner(event.clipboardData.getData("text")) ?? [];
    if (!boundsContain(DENMARK_BOUNDS, { lat, lng })) return;
    event.preventDefault();
    place({ lat, lng });
    setTimesTyped(timesTyped + 1);
  }

  return (
    <Panel flush title={t("record:fields.location")} about={t("locationAbout")}>
      <BackdropMap
        className="h-80"
        cursor="crosshair"
        frame={placed ? boundsAround(point, 400) : undefined}
        follow={timesTyped}
        onClick={({ lngLat }) => place(lngLat)}
      >
        <ZoneShapes faint />
        {placed && (
          <CarParkPin draggable location={point} onDragEnd={({ lngLat }) => place(lngLat)} />
        )}
      </BackdropMap>
      <div
        onInput={() => setTimesTyped(timesTyped + 1)}
        onPaste={pasteBoth}
        className="grid grid-cols-2 gap-4 border-t p-4 sm:p-5"
      >
        <TextField name="location.lat" label={t("latitude")} format="number" />
        <TextField name="location.lng" label={t("longitude")} format="number" />
      </div>
    </Panel>
  );
}
