import { searchTextOf, type ZoneMapping } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { lists } from "@/services/lists";
import { savedName } from "./saved-source";

const keyOf = ({ municipality, layer = "" }: Pick<ZoneMapping, "municipality" | "layer">) =>
  searchTextOf(municipality.trim(), layer.trim());

/** A new source with a saved one's name takes its place, and the terms that were typed there go. */
export function NameTaken() {
  const { t } = useTranslation("imports");
  const [municipality, layer] = useWatch({ name: ["municipality", "layer"] });
  const saved = useQuery(lists.savedSources()).data?.find(
    ({ mapping }) => keyOf(mapping) === keyOf({ municipality, layer }),
  );
  if (!saved) return null;
  return (
    <div className="col-span-full">
      <Notice tone="caution" title={t("saved.taken", { name: savedName(saved) })}>
        {t("saved.takenHint")}
      </Notice>
    </div>
  );
}
