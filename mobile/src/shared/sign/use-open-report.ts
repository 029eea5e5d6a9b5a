import { DENMARK_BOUNDS, boundsContain, type Place } from "@kvarter/core";
import { hasRulesOf, keptSignsNear, poleOfLimit } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import type { ReportSubject } from "@/navigation/routes";
import { useToken } from "@/state/account/store";
import { useKeptSigns } from "@/state/kept-signs";

/** A place, with the sign that is applied there, or else the nearest that the driver has kept. */
export function reportAbout({ spot, carPark, sign }: Place): ReportSubject {
  const near = keptSignsNear(useKeptSigns.getState().kept, spot);
  const kept = near.find((each) => !sign || hasRulesOf(each, sign));
  return { spot, carParkId: carPark?.id, pole: kept?.pole ?? poleOfLimit(sign) };
}

export const canReport = ({ spot }: Pick<Place, "spot">) => boundsContain(DENMARK_BOUNDS, spot);

/** Opens the report form, by way of sign-in for a driver who is not signed in. */
export function useOpenReport() {
  const navigation = useNavigation();
  return (params: ReportSubject) => {
    if (useToken.getState().token) navigation.navigate("Report", params);
    else navigation.navigate("SignIn", { next: { name: "Report", params } });
  };
}
