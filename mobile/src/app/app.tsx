import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastOutlet } from "@/components/toast";
import { i18n, useLanguage } from "@/i18n/language";
import { size } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { browserHistory } from "./browser-history";
import { CrashGuard } from "./crash-guard";
import { dressWindow } from "./dress-window";
import { launch } from "./launch";
import { Pages } from "./pages";
import { navigator } from "./routes";

void SplashScreen.preventAutoHideAsync();

export function App() {
  const styles = useSheet();
  const palette = usePalette();
  const language = useLanguage();
  const [launched, setLaunched] = useState(false);

  useEffect(() => {
    const running = new AbortController();
    void launch(running.signal).then(() => setLaunched(true));
    return () => running.abort();
  }, []);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    dressWindow(palette, language);
  }, [palette, language]);

  const theme = useMemo(() => {
    const colors = { ...DefaultTheme.colors, background: palette.page, card: palette.card };
    return { ...DefaultTheme, dark: palette.scheme === "dark", colors };
  }, [palette]);

  if (!launched) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()} style={styles.window}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <View role="main" style={styles.column}>
            <CrashGuard>
              <NavigationContainer
                ref={navigator}
                theme={theme}
                linking={browserHistory}
                documentTitle={{ enabled: false }}
              >
                <Pages />
              </NavigationContainer>
            </CrashGuard>
            <ToastOutlet />
          </View>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useSheet = paletteStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.page },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    overflow: "hidden",
    boxShadow: `0 0 0 1px ${palette.firmOutline}`,
  },
}));
