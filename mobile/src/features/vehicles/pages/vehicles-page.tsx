import { VEHICLES_PER_ACCOUNT } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { EmptyCard, FailedLoad, Loader, Outcome } from "@/components/states";
import { toast } from "@/components/toast";
import { useSyncNotice } from "@/shared/account/use-sync-notice";
import { useHasPlan, useMustSignInAgain, useUser } from "@/state/account/store";
import { retrySync, useSyncFailed } from "@/state/sync/schedule";
import { chooseActiveVehicle } from "@/state/vehicles/actions";
import { useActiveVehicle, useVehicleStore, useVehicles } from "@/state/vehicles/store";
import { VehicleBenefits } from "../components/vehicle-benefits";
import { VehicleEntry } from "../components/vehicle-entry";

export function VehiclesPage() {
  const { t } = useTranslation("vehicles");
  const navigation = useNavigation();
  const entitled = useHasPlan();
  const vehicles = useVehicles();
  const active = useActiveVehicle();
  const syncNotice = useSyncNotice();
  const fetched = useVehicleStore(({ vehicles }) => vehicles !== null);
  const mustSignIn = useMustSignInAgain();
  const any = vehicles.length > 0;
  const summary = active ? t("tailoredTo", { name: active.name }) : t("untailored");

  function add() {
    if (vehicles.length < VEHICLES_PER_ACCOUNT) navigation.navigate("VehicleForm", {});
    else toast({ tone: "caution", title: t("full", { most: VEHICLES_PER_ACCOUNT }) });
  }

  return (
    <Page
      title={t("title")}
      facts={any ? summary : undefined}
      dock={entitled && <Button fill icon="add" label={t("add")} onPress={add} />}
    >
      {syncNotice}
      {any && !entitled && (
        <Notice
          tone="accent"
          icon="sparkles-outline"
          title={t("locked.kept")}
          note={t("locked.keptNote")}
          action={{ label: t("locked.seePlan"), onPress: () => navigation.navigate("Paywall", {}) }}
        />
      )}
      {any ? (
        <Column role="list">
          {vehicles.map((vehicle) => (
            <VehicleEntry key={vehicle.id} vehicle={vehicle} active={vehicle === active} />
          ))}
        </Column>
      ) : !entitled ? (
        <Invitation />
      ) : fetched ? (
        <EmptyCard icon="car-outline" title={t("empty")} hint={t("emptyHint")} onPress={add} />
      ) : (
        !mustSignIn && <Fetching />
      )}
      {!any && (fetched || !entitled) && <VehicleBenefits />}
      {active && (
        <Button look="plain" label={t("deactivate")} onPress={() => chooseActiveVehicle(null)} />
      )}
    </Page>
  );
}

function Fetching() {
  const { t } = useTranslation("vehicles");
  const outOfReach = useSyncFailed();
  if (!outOfReach) return <Loader note={t("fetching")} />;
  return <FailedLoad title={t("unfetched")} text={t("unfetchedText")} onRetry={retrySync} />;
}

function Invitation() {
  const { t } = useTranslation("vehicles");
  const navigation = useNavigation();
  const label = t(useUser() ? "locked.seePlan" : "locked.tryFree");
  return (
    <Outcome tone="accent" icon="car-outline" title={t("empty")} text={t("locked.text")}>
      <Button label={label} onPress={() => navigation.navigate("Paywall", {})} />
    </Outcome>
  );
}
