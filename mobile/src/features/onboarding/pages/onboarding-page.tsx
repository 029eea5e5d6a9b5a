import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { useShort } from "@/hooks/use-screen-size";
import { usePreferences } from "@/services/preferences";
import { services } from "@/services/services";
import { refreshPosition } from "@/state/focus";
import { TIGHT_TEXT_SCALE, corner, space, typeface } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Slides } from "../components/slides";
import { WelcomeBar } from "../components/welcome-bar";
import { LocationDrawing } from "../drawings/location-drawing";
import { ReminderDrawing } from "../drawings/reminder-drawing";
import { ZonesDrawing } from "../drawings/zones-drawing";

const PANELS = [
  { name: "rules", Drawing: ZonesDrawing, ask: async () => {} },
  {
    name: "location",
    Drawing: LocationDrawing,
    ask: () => services().position.requestPermission().then(refreshPosition),
  },
  {
    name: "reminders",
    Drawing: ReminderDrawing,
    ask: () => services().reminders.requestPermission(),
  },
] as const;

const finish = () => usePreferences.setState({ onboarded: true });

export function OnboardingPage() {
  const styles = useSheet();
  const { t } = useTranslation("onboarding");
  const { top, bottom } = useSafeAreaInsets();
  const short = useShort();
  const [current, setCurrent] = useState(0);
  const panel = PANELS[current] ?? PANELS[0];

  function moveOn() {
    if (current === PANELS.length - 1) finish();
    else setCurrent(current + 1);
  }

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={[styles.shape, styles.upperShape]} />
      <View style={[styles.shape, styles.lowerShape]} />
      <ScrollView contentContainerStyle={styles.content}>
        <WelcomeBar />
        <Slides current={current} onSwipe={setCurrent}>
          {PANELS.map(({ name, Drawing }) => (
            <Column key={name} gap="sm" style={styles.panel}>
              <View style={styles.drawing}>
                <View style={StyleSheet.absoluteFill}>
                  <Drawing />
                </View>
              </View>
              <Text variant="overline" ink="accent" align="center">
                {t(`${name}.overline`)}
              </Text>
              <Text
                role="heading"
                variant="display"
                align="center"
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              >
                {t(`${name}.title`)}
              </Text>
              <Text ink="second" align="center" style={styles.words}>
                {t(`${name}.text`)}
              </Text>
            </Column>
          ))}
        </Slides>
      </ScrollView>
      <Column gap="sm" style={[styles.actions, short && styles.sideBySide]}>
        <Button
          fill={short}
          look="emphatic"
          label={t(`${panel.name}.action`)}
          onPress={() => panel.ask().then(moveOn, moveOn)}
        />
        <Button look="plain" label={t("skip")} onPress={current === 0 ? finish : moveOn} />
      </Column>
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  page: { flex: 1, overflow: "hidden", backgroundColor: palette.page },
  shape: {
    position: "absolute",
    aspectRatio: 1,
    borderRadius: corner.pill,
    backgroundColor: palette.tones.accent.wash,
  },
  upperShape: { width: "110%", top: "-12%", right: "-42%" },
  lowerShape: { width: "90%", bottom: "-10%", left: "-38%" },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.lg },
  panel: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.lg },
  drawing: { flexGrow: 1, minHeight: 120, maxHeight: 350, marginBottom: space.md },
  // Room for three lines keeps the drawings level from one panel to the next.
  words: { minHeight: 3 * typeface.body.lineHeight, maxWidth: 330, alignSelf: "center" },
  actions: { padding: space.lg, paddingBottom: space.sm },
  sideBySide: { flexDirection: "row-reverse", flexWrap: "wrap", justifyContent: "center" },
}));
