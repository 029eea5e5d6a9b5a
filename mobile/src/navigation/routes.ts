import type { EarlierStay, PlaceRef, Signpost, Spot } from "@kvarter/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = Record<"Map" | "Parking" | "Vehicles" | "Account", undefined>;

/** Pages that need the plan. A driver without it comes back to one after signing in or paying. */
export type SubscriberRoutes = {
  ParkHere: { place: PlaceRef };
  ReadSign: { spot: Spot };
  VehicleForm: { vehicleId?: string };
};

export type Destination = {
  [Name in keyof SubscriberRoutes]: { name: Name; params: SubscriberRoutes[Name] };
}[keyof SubscriberRoutes];

export type ReportSubject = Pick<PlaceRef, "spot" | "carParkId"> & { pole?: Signpost | null };

export type StackRoutes = SubscriberRoutes & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  ZoneDetail: PlaceRef;
  CarParkDetail: PlaceRef & { carParkId: string };
  GeneralRules: undefined;
  About: undefined;
  EarlierStay: EarlierStay;
  Checklist: { place: PlaceRef };
  KeptSign: { spot: Spot };
  Report: ReportSubject;
  /** `trialUsed` is for a driver who signed in to get a free month, and has had it. */
  Paywall: { next?: Destination; trialUsed?: boolean };
  SignIn: { next?: Destination | { name: "Report"; params: ReportSubject } };
};

export type PageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackRoutes {}
  }
}
