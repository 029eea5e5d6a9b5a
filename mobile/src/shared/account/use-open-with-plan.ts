import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Destination } from "@/navigation/routes";
import { useHasPlan } from "@/state/account/store";

/** Opens a page that needs the plan, by way of the Paywall for a driver who has none. */
export function useOpenWithPlan() {
  const navigation = useNavigation();
  const entitled = useHasPlan();
  return (destination: Destination) => {
    if (entitled) navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    else navigation.navigate("Paywall", { next: destination });
  };
}
