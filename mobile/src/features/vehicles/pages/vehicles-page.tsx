import { VEHICLES_PER_ACCOUNT } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { EmptyCard, FailedLoad, Loader, Outcome } from "@/components/states";
import { toast } from "@/components/toast";
import { useSyncNotice } from "@/features/account/hooks/use-sync-notice";
import { useMustSignInAgain, useUser } from "@/features/account/store";
import { retrySync, useOutOfReach } from "@/features/account/sync-schedule";
import { useHasPlan } from "@/features/plan/hooks/use-has-plan";
import { Tailoring } from "../components/tailoring";
import { VehicleEntry } from "../components/vehicle-entry";
import { chooseActiveVehicle } from "../garage";
import { useActiveVehicle, useGarage, useVehicles } from "../store";

export function VehiclesPage() {
  const { t } = useTranslation("vehicles");
  const navigation = useNavigation();
  const entitled = useHasPlan();
  const vehicles = useVehicles();
  const active = useActiveVehicle();
  const syncNotice = useSyncNotice();
  const fetched = useGarage((garage) => garage.vehicles !== null);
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
      {!any && (fetched || !entitled) && <Tailoring />}
      {active && (
        <Button look="plain" label={t("deactivate")} onPress={() => chooseActiveVehicle(null)} />
      )}
    </Page>
  );
}

function Fetching() {
  const { t } = useTranslation("vehicles");
  const outOfReach = useOutOfReach();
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
