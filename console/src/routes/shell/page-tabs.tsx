import { useQuery } from "@tanstack/react-query";
import { Link } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { lists } from "@/services/lists";

const PAGES = [
  { to: "/zones", name: "zones" },
  { to: "/prices", name: "prices" },
  { to: "/car-parks", name: "carParks" },
  { to: "/operators", name: "operators" },
  { to: "/municipalities", name: "municipalities" },
  { to: "/reports", name: "reports" },
  { to: "/import", name: "import" },
  { to: "/history", name: "history" },
] as const;

const HIGHEST_COUNT = 99;

function OpenReports() {
  const { t } = useTranslation("reports");
  const total = useQuery(lists.reports({ state: "open" })).data?.total;
  if (!total) return null;
  return (
    <span className="min-w-4.5 rounded-full bg-primary px-1 text-center text-[11px]/4.5 font-semibold text-primary-foreground tabular-nums">
      {total > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : total}
      <span className="sr-only"> {t("waiting")}</span>
    </span>
  );
}

export function PageTabs() {
  const { t } = useTranslation();
  return (
    <nav
      aria-label={t("tabs.label")}
      className="flex flex-wrap gap-0.5 rounded-row border bg-card/80 p-1 max-lg:mb-3"
    >
      {PAGES.map(({ to, name }) => (
        <Link
          key={to}
          to={to}
          className="flex h-8 flex-auto items-center justify-center gap-1.5 rounded-control font-medium whitespace-nowrap text-muted-foreground transition-colors hover:text-foreground aria-[current]:bg-primary/15 aria-[current]:text-accent px-2 xl:px-3 pointer-coarse:h-11"
        >
          {t(`tabs.${name}`)}
          {name === "reports" && <OpenReports />}
        </Link>
      ))}
    </nav>
  );
}
