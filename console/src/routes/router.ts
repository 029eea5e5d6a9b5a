import { createRootRoute, createRoute, createRouter, redirect } from "@tanstack/react-router";
import { useSignIn } from "@/services/sign-in-store";
import { searchParams } from "./search-params";
import { CarParkForm, CarParkPage } from "./car-parks/car-park-page";
import { CarParksPage } from "./car-parks/car-parks-page";
import { HistoryPage } from "./history/history-page";
import { ImportPage } from "./import/import-page";
import { MunicipalitiesPage } from "./municipalities/municipalities-page";
import { OperatorForm, OperatorPage } from "./operators/operator-page";
import { OperatorsPage } from "./operators/operators-page";
import { PriceChangePage } from "./prices/price-change-page";
import { PricesPage } from "./prices/prices-page";
import { ReportPage } from "./reports/report-page";
import { ReportedZoneForm, ReportedZonePage } from "./reports/reported-zone-page";
import { ReportsPage } from "./reports/reports-page";
import { CrashPage, MissingPage } from "./shell/error-pages";
import { Layout, StaffLayout } from "./shell/layouts";
import { SignInPage } from "./sign-in/sign-in-page";
import { ZoneForm, ZonePage } from "./zone/zone-page";
import { ZonesPage } from "./zones/zones-page";

const root = createRootRoute({ component: Layout });

const signIn = createRoute({
  getParentRoute: () => root,
  path: "sign-in",
  validateSearch: searchParams.signIn,
  component: SignInPage,
});

const staff = createRoute({
  getParentRoute: () => root,
  id: "staff",
  component: StaffLayout,
  beforeLoad({ location }) {
    if (!useSignIn.getState().token)
      throw redirect({ to: "/sign-in", search: { next: location.href } });
  },
});

const getParentRoute = () => staff;

// None is loaded lazily: its data would wait for its code, and offline it could not say what is wrong.
const pages = [
  createRoute({
    getParentRoute,
    path: "/",
    beforeLoad() {
      throw redirect({ to: "/zones" });
    },
  }),
  createRoute({
    getParentRoute,
    path: "zones",
    validateSearch: searchParams.zones,
    component: ZonesPage,
  }),
  createRoute({ getParentRoute, path: "zones/new", component: ZoneForm }),
  createRoute({ getParentRoute, path: "zones/$id", component: ZonePage }),
  createRoute({
    getParentRoute,
    path: "prices",
    validateSearch: searchParams.prices,
    component: PricesPage,
  }),
  createRoute({
    getParentRoute,
    path: "prices/$id",
    component: PriceChangePage,
  }),
  createRoute({
    getParentRoute,
    path: "car-parks",
    validateSearch: searchParams.carParks,
    component: CarParksPage,
  }),
  createRoute({ getParentRoute, path: "car-parks/new", component: CarParkForm }),
  createRoute({ getParentRoute, path: "car-parks/$id", component: CarParkPage }),
  createRoute({
    getParentRoute,
    path: "operators",
    validateSearch: searchParams.list,
    component: OperatorsPage,
  }),
  createRoute({ getParentRoute, path: "operators/new", component: OperatorForm }),
  createRoute({ getParentRoute, path: "operators/$id", component: OperatorPage }),
  createRoute({
    getParentRoute,
    path: "municipalities",
    validateSearch: searchParams.municipalities,
    component: MunicipalitiesPage,
  }),
  createRoute({
    getParentRoute,
    path: "reports",
    validateSearch: searchParams.reports,
    component: ReportsPage,
  }),
  createRoute({ getParentRoute, path: "reports/$id", component: ReportPage }),
  createRoute({ getParentRoute, path: "reports/$reportId/zones/new", component: ReportedZoneForm }),
  createRoute({ getParentRoute, path: "reports/$reportId/zones/$id", component: ReportedZonePage }),
  createRoute({
    getParentRoute,
    path: "import",
    validateSearch: searchParams.import,
    component: ImportPage,
  }),
  createRoute({
    getParentRoute,
    path: "history",
    validateSearch: searchParams.history,
    component: HistoryPage,
  }),
  createRoute({ getParentRoute, path: "$", component: MissingPage }),
] as const;

export const router = createRouter({
  routeTree: root.addChildren([signIn, staff.addChildren(pages)]),
  basepath: import.meta.env.BASE_URL,
  scrollRestoration: true,
  defaultErrorComponent: CrashPage,
});

declare module "@tanstack/react-router" {
  interface Register {
    router: typeof router;
  }
  interface HistoryState {
    signingOut?: boolean;
  }
}
