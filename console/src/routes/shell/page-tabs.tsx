import { Link } from "@tanstack/react-router";
import {
  ArrowDownUp,
  Banknote,
  History,
  Landmark,
  Map,
  MapPinned,
  SquareParking,
} from "lucide-react";
import { useTranslation } from "react-i18next";

const PAGES = [
  { to: "/zones", name: "zones", icon: Map },
  { to: "/prices", name: "prices", icon: Banknote },
  { to: "/car-parks", name: "carParks", icon: SquareParking },
  { to: "/operators", name: "operators", icon: Landmark },
  { to: "/municipalities", name: "municipalities", icon: MapPinned },
  { to: "/import", name: "import", icon: ArrowDownUp },
  { to: "/history", name: "history", icon: History },
] as const;

export function PageTabs() {
  const { t } = useTranslation();
  return (
    <nav
      aria-label={t("tabs.label")}
      className="flex flex-wrap gap-0.5 rounded-row border bg-card/80 p-1 max-lg:mb-3"
    >
      {PAGES.map(({ to, name, icon: Icon }) => (
        <Link
          key={to}
          to={to}
          className="flex h-8 flex-auto items-center justify-center gap-1.5 rounded-control font-medium whitespace-nowrap text-muted-foreground transition-colors hover:text-foreground aria-[current]:bg-primary/15 aria-[current]:text-accent px-2 md:px-3 pointer-coarse:h-11"
        >
          <Icon className="size-3.5 max-xl:hidden" />
          {t(`tabs.${name}`)}
        </Link>
      ))}
    </nav>
  );
}
