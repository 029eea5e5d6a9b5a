import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { AccountPage } from "@/features/account/pages/account-page";
import { MapPage } from "@/features/map/pages/map-page";
import { ReminderSettings } from "@/features/parking/components/reminder-settings";
import { SessionStrip } from "@/features/parking/components/session-strip";
import { ParkingPage } from "@/features/parking/pages/parking-page";
import { PlaceCard } from "@/features/place/components/place-card";
import { TimePill } from "@/features/place/components/time-pill";
import { PlanBadge } from "@/features/plan/components/plan-badge";
import { PlanRow } from "@/features/plan/components/plan-row";
import { VehiclesPage } from "@/features/vehicles/pages/vehicles-page";
import type { TabRoutes } from "@/navigation/routes";
import { requestSync } from "@/state/sync/schedule";
import { TIGHT_TEXT_SCALE, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";

const Tab = createBottomTabNavigator<TabRoutes>();
const ICONS = { Map: "map", Parking: "timer", Vehicles: "car", Account: "person" } as const;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabRow {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen name="Parking" component={ParkingPage} />
      <Tab.Screen name="Vehicles" component={VehiclesPage} />
      <Tab.Screen name="Account" component={AccountTab} />
    </Tab.Navigator>
  );
}

function MapTab() {
  return <MapPage PlaceCard={PlaceCard} timePill={<TimePill />} sessionStrip={<SessionStrip />} />;
}

function AccountTab() {
  return (
    <AccountPage
      planBadge={<PlanBadge />}
      planRow={<PlanRow />}
      reminderSettings={<ReminderSettings />}
    />
  );
}

/** A browser keeps the other tabs' pages behind this one, where its keyboard would reach them. */
function TabPage({ children }: { children: ReactNode }) {
  const covered = Platform.select({ web: { inert: !useIsFocused() } });
  return (
    <Column fill gap="none" {...covered}>
      {children}
    </Column>
  );
}

function TabRow({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useSheet();
  const { t } = useTranslation();

  function open(name: keyof TabRoutes) {
    navigation.navigate(name);
    requestSync();
  }

  return (
    <Row role="tablist" gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const current = index === state.index;
        const ink = current ? "main" : "quiet";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={current}
            onPress={() => open(name)}
            style={styles.tab}
          >
            <Icon name={current ? ICONS[name] : `${ICONS[name]}-outline`} size={24} ink={ink} />
            <Text variant="caption" ink={ink} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useSheet = paletteStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  tab: {
    flex: 1,
    minHeight: size.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
}));
