import {
  createRootRoute,
  createRoute,
  createRouter,
  lazyRouteComponent as lazy,
  redirect,
} from "@tanstack/react-router";
import { Waiting } from "@/components/states";
import { useSignIn } from "@/services/sign-in-store";
import { addresses } from "./addresses";
import { CrashPage, MissingPage } from "./shell/dead-ends";
import { Frame, StaffFrame } from "./shell/frames";
import { SignInPage } from "./sign-in/sign-in-page";

const root = createRootRoute({ component: Frame });

const signIn = createRoute({
  getParentRoute: () => root,
  path: "sign-in",
  validateSearch: addresses.signIn,
  component: SignInPage,
});

const staff = createRoute({
  getParentRoute: () => root,
  id: "staff",
  component: StaffFrame,
  beforeLoad({ location }) {
    if (!useSignIn.getState().token)
      throw redirect({ to: "/sign-in", search: { next: location.href } });
  },
});

const getParentRoute = () => staff;
const zone = () => import("./zone/zone-page");
const carPark = () => import("./car-parks/car-park-page");
const operator = () => import("./operators/operator-page");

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
    validateSearch: addresses.zones,
    component: lazy(() => import("./zones/zones-page"), "ZonesPage"),
  }),
  createRoute({ getParentRoute, path: "zones/new", component: lazy(zone, "ZoneForm") }),
  createRoute({ getParentRoute, path: "zones/$id", component: lazy(zone, "ZonePage") }),
  createRoute({
    getParentRoute,
    path: "prices",
    validateSearch: addresses.list,
    component: lazy(() => import("./prices/tariffs-page"), "TariffsPage"),
  }),
  createRoute({
    getParentRoute,
    path: "prices/$id",
    component: lazy(() => import("./prices/price-change-page"), "PriceChangePage"),
  }),
  createRoute({
    getParentRoute,
    path: "car-parks",
    validateSearch: addresses.carParks,
    component: lazy(() => import("./car-parks/car-parks-page"), "CarParksPage"),
  }),
  createRoute({ getParentRoute, path: "car-parks/new", component: lazy(carPark, "CarParkForm") }),
  createRoute({ getParentRoute, path: "car-parks/$id", component: lazy(carPark, "CarParkPage") }),
  createRoute({
    getParentRoute,
    path: "operators",
    validateSearch: addresses.list,
    component: lazy(() => import("./operators/operators-page"), "OperatorsPage"),
  }),
  createRoute({ getParentRoute, path: "operators/new", component: lazy(operator, "OperatorForm") }),
  createRoute({ getParentRoute, path: "operators/$id", component: lazy(operator, "OperatorPage") }),
  createRoute({
    getParentRoute,
    path: "import",
    validateSearch: addresses.import,
    component: lazy(() => import("./import/import-page"), "ImportPage"),
  }),
  createRoute({
    getParentRoute,
    path: "history",
    validateSearch: addresses.history,
    component: lazy(() => import("./history/history-page"), "HistoryPage"),
  }),
  createRoute({ getParentRoute, path: "$", component: MissingPage }),
] as const;

export const router = createRouter({
  routeTree: root.addChildren([signIn, staff.addChildren(pages)]),
  basepath: import.meta.env.BASE_URL,
  defaultPreload: "intent",
  scrollRestoration: true,
  defaultPendingComponent: () => <Waiting />,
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
