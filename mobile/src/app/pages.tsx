import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AboutPage } from "@/features/about/pages/about-page";
import { SignInPage } from "@/features/account/pages/sign-in-page";
import { ChecklistPage } from "@/features/checklist/pages/checklist-page";
import { OnboardingPage } from "@/features/onboarding/pages/onboarding-page";
import { EarlierStayPage } from "@/features/parking/pages/earlier-stay-page";
import { ParkHerePage } from "@/features/parking/pages/park-here-page";
import { CarParkDetailPage } from "@/features/place/pages/car-park-detail-page";
import { GeneralRulesPage } from "@/features/place/pages/general-rules-page";
import { ZoneDetailPage } from "@/features/place/pages/zone-detail-page";
import { PaywallPage } from "@/features/plan/pages/paywall-page";
import { KeptSignPage } from "@/features/signs/pages/kept-sign-page";
import { ReadSignPage } from "@/features/signs/pages/read-sign-page";
import { ReportPage } from "@/features/signs/pages/report-page";
import { VehicleFormPage } from "@/features/vehicles/pages/vehicle-form-page";
import type { StackRoutes } from "@/navigation/routes";
import { usePreferences } from "@/services/preferences";
import { usePalette } from "@/theme/use-palette";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function Pages() {
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  // iOS asks the screen on top for the status bar's style, and would otherwise follow the phone's theme.
  const statusBarStyle = usePalette().scheme === "dark" ? "light" : "dark";
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ZoneDetail" component={ZoneDetailPage} />
          <Stack.Screen name="CarParkDetail" component={CarParkDetailPage} />
          <Stack.Screen name="GeneralRules" component={GeneralRulesPage} />
          <Stack.Screen name="Checklist" component={ChecklistPage} />
          <Stack.Screen name="ParkHere" component={ParkHerePage} />
          <Stack.Screen name="EarlierStay" component={EarlierStayPage} />
          <Stack.Screen name="ReadSign" component={ReadSignPage} />
          <Stack.Screen name="KeptSign" component={KeptSignPage} />
          <Stack.Screen name="Report" component={ReportPage} />
          <Stack.Screen name="VehicleForm" component={VehicleFormPage} />
          <Stack.Screen name="Paywall" component={PaywallPage} />
          <Stack.Screen name="SignIn" component={SignInPage} />
          <Stack.Screen name="About" component={AboutPage} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingPage} />
      )}
    </Stack.Navigator>
  );
}
