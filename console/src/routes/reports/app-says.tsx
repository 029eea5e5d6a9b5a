import { Link } from "@tanstack/react-router";
import { Pencil } from "lucide-react";
import type { ReactNode } from "react";
import type { RuleSet } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Panel } from "@/components/panel";
import { PhoneCard } from "@/components/preview/phone-card";
import { useOperatorName } from "@/components/record/operator-names";
import { usePhrases } from "@/i18n/language";
import { RuleLines } from "./rule-lines";
import type { ReportedPlace } from "./with-report";

function Origin({
  name,
  ruleSet,
  children,
}: {
  name: string;
  ruleSet: RuleSet;
  children: ReactNode;
}) {
  return (
    <div className="flex items-start justify-between gap-3 border-t pt-4">
      <div className="flex min-w-0 flex-col gap-1">
        <p className="font-semibold wrap-anywhere">{name}</p>
        <RuleLines ruleSet={ruleSet} />
      </div>
      {children}
    </div>
  );
}

/** The card at the spot, and each record that it comes from. */
export function AppSays({ report, place: { name, zones, carPark, timeline } }: ReportedPlace) {
  const { t } = useTranslation("reports");
  const { placeName } = usePhrases();
  const operatorName = useOperatorName();
  const named = carPark ?? zones[0];
  return (
    <Panel title={t("says.title")} about={t("says.about")}>
      <PhoneCard
        name={name ? placeName(name) : t("says.noZone")}
        operator={named && operatorName(named.operatorId)}
        timeline={timeline}
        at={Date.parse(report.seenAt)}
      />
      {zones.map((zone) => (
        <Origin key={zone.id} name={zone.name} ruleSet={zone}>
          <Button
            asChild
            size="small"
            icon={Pencil}
            aria-label={t("says.correctNamed", { name: zone.name })}
          >
            <Link to="/reports/$reportId/zones/$id" params={{ reportId: report.id, id: zone.id }}>
              {t("says.correct")}
            </Link>
          </Button>
        </Origin>
      ))}
      {carPark && (
        <Origin name={carPark.name} ruleSet={timeline.ruleSets[0]!}>
          <Button asChild size="small" icon={Pencil}>
            <Link to="/car-parks/$id" params={{ id: carPark.id }}>
              {t("says.openCarPark")}
            </Link>
          </Button>
        </Origin>
      )}
    </Panel>
  );
}
