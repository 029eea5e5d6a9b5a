import { CommonActions, useNavigation } from "@react-navigation/native";
import type { Destination } from "@/app/routes";
import { useHasPlan } from "./use-has-plan";

/** Opens a page that needs the plan, by way of the Paywall for a driver who has none. */
export function useSubscriberDoor() {
  const navigation = useNavigation();
  const entitled = useHasPlan();
  return (destination: Destination) => {
    if (entitled) navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
    else navigation.navigate("Paywall", { next: destination });
  };
}
