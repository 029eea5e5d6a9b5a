import { IMPORT_SOURCE_NAMES, type ImportSource, type SavedSource } from "@kvarter/core";
import { useNavigate } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { savedName } from "./saved-source";

interface Search {
  source: ImportSource;
  saved?: string;
}

const valueOf = ({ source, saved }: Search) => (saved ? `${source}:${saved}` : source);
const choiceOf = (label: string, search: Search) => ({ value: valueOf(search), label, search });

export function SourceList({
  savedSources,
  ...props
}: {
  chosen: Search;
  savedSources: SavedSource[];
}) {
  const { t } = useTranslation("imports");
  const navigate = useNavigate();
  const chosen = valueOf(props.chosen);
  const choices = IMPORT_SOURCE_NAMES.flatMap((source) => [
    ...(source === "geojson" ? savedSources : []).map((saved) =>
      choiceOf(savedName(saved), { source, saved: saved.id }),
    ),
    choiceOf(t(`sources.${source}.name`), { source }),
  ]);
  const choose = ({ target }: { target: { value: string } }) =>
    navigate({
      to: "/import",
      search: choices.find(({ value }) => value === target.value)!.search,
      replace: true,
      resetScroll: false,
    });
  return (
    <Panel flush title={t("source")}>
      <div className="p-4 lg:hidden">
        <Select aria-label={t("source")} choices={choices} value={chosen} onChange={choose} />
      </div>
      <div role="radiogroup" aria-label={t("source")} className="divide-y max-lg:hidden">
        {choices.map(({ value, label }) => (
          <label
            key={value}
            className="flex cursor-pointer items-center justify-between gap-3 px-5 py-3 font-medium hover:bg-primary/8 has-checked:bg-primary/15 has-checked:text-accent"
          >
            {label}
            <input
              type="radio"
              name="source"
              value={value}
              checked={value === chosen}
              onChange={choose}
              className="size-4 shrink-0 appearance-none rounded-full border border-muted-foreground/70 checked:border-5 checked:border-accent"
            />
          </label>
        ))}
      </div>
    </Panel>
  );
}
