import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { TapShield } from "@/components/tap-shield";
import { ToastOutlet } from "@/components/toast";
import { LanguageContext, i18n, useChosenLanguage } from "@/i18n/language";
import { navigator } from "@/navigation/navigator";
import type { StackRoutes } from "@/navigation/routes";
import { size } from "@/theme/tokens";
import { PaletteContext, paletteStyles, useChosenPalette, usePalette } from "@/theme/use-palette";
import { ErrorBoundary } from "./error-boundary";
import { launch } from "./launch";
import { Pages } from "./pages";
import { setWindowAppearance } from "./window-appearance";

void SplashScreen.preventAutoHideAsync();

/** Lets a browser's Back button close a page, and keeps positions out of the address. */
const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => undefined,
};

export function App() {
  const palette = useChosenPalette();
  const language = useChosenLanguage();
  const [launched, setLaunched] = useState(false);

  useEffect(() => {
    const running = new AbortController();
    void launch(running.signal).then(() => setLaunched(true));
    return () => running.abort();
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    setWindowAppearance(palette, language);
  }, [palette, language]);

  if (!launched) return null;
  return (
    <PaletteContext value={palette}>
      <LanguageContext value={language}>
        <AppWindow />
      </LanguageContext>
    </PaletteContext>
  );
}

function AppWindow() {
  const styles = useSheet();
  const palette = usePalette();
  const theme = useMemo(() => {
    const colors = { ...DefaultTheme.colors, background: palette.page, card: palette.card };
    return { ...DefaultTheme, dark: palette.scheme === "dark", colors };
  }, [palette]);

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()} style={styles.window}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <View role="main" style={styles.column}>
            <ErrorBoundary>
              <NavigationContainer
                ref={navigator}
                theme={theme}
                linking={browserHistory}
                documentTitle={{ enabled: false }}
              >
                <Pages />
              </NavigationContainer>
            </ErrorBoundary>
            <ToastOutlet />
          </View>
        </I18nextProvider>
      </SafeAreaProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}

const useSheet = paletteStyles((palette) => ({
  window: { flex: 1, overflow: "hidden", backgroundColor: palette.page },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    overflow: "hidden",
    boxShadow: `0 0 0 1px ${palette.firmOutline}`,
  },
}));
