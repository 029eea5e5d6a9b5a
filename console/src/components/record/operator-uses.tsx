import type { OperatorRow } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";

/** Links to the zones and car parks that an operator runs. */
export function OperatorUses({ operator: { id, usedBy } }: { operator: OperatorRow }) {
  const { t } = useTranslation("record");
  const uses = [
    { to: "/zones", type: "zone", count: usedBy.zones } as const,
    { to: "/car-parks", type: "carPark", count: usedBy.carParks } as const,
  ].filter(({ count }) => count > 0);
  if (uses.length === 0) return <span className="text-muted-foreground">{t("inUse.none")}</span>;
  return (
    <span className="flex flex-wrap gap-x-3">
      {uses.map(({ to, type, count }) => (
        <Link
          key={to}
          to={to}
          search={{ operatorId: id }}
          className="relative rounded py-0.5 font-medium text-accent underline decoration-accent/40 underline-offset-4 hover:decoration-accent"
        >
          {t(`${type}.count`, { count })}
        </Link>
      ))}
    </span>
  );
}
