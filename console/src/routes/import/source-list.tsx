import { IMPORT_SOURCES, type ImportSource } from "@kvarter/core";
import { useNavigate } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { Select, choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";

const SOURCES = Object.keys(IMPORT_SOURCES) as ImportSource[];

export function SourceList({ chosen }: { chosen: ImportSource }) {
  const { t } = useTranslation("imports");
  const navigate = useNavigate();
  const choices = choicesOf(SOURCES, (source) => t(`sources.${source}.name`));
  const choose = ({ target }: { target: { value: string } }) =>
    navigate({
      to: "/import",
      search: { source: target.value as ImportSource },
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
