import { DENMARK_BOUNDS, boundsContain, poleOfLimit, type Place } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import type { ReportSubject } from "@/navigation/routes";
import { useToken } from "@/state/account/store";
import { signKeptAt } from "@/state/kept-signs";

/** A place, with whatever sign the driver has entered there. */
export function reportAbout({ spot, carPark, sign }: Place): ReportSubject {
  return { spot, carParkId: carPark?.id, pole: signKeptAt(spot)?.pole ?? poleOfLimit(sign) };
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
