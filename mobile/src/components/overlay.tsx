import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Button, RoundButton } from "./button";
import { Column, Row } from "./stack";
import { TapShield, useShieldedPress } from "./tap-shield";
import { Text } from "./text";

interface OverlayProps {
  title: string;
  note?: string;
  onClose(): void;
  children?: ReactNode;
}

interface SheetProps extends OverlayProps {
  /** These two stay in view, above and below the children, which scroll. */
  header?: ReactNode;
  footer?: ReactNode;
}

interface PanelProps extends SheetProps {
  centred?: boolean;
  /** Something is under way that closing would not stop, so the driver cannot close it. */
  locked?: boolean;
}

function Overlay(props: PanelProps) {
  const { title, note, header, footer, onClose, centred, locked, children } = props;
  const dismiss = locked ? () => {} : onClose;
  const pressScrim = useShieldedPress(dismiss);
  const styles = useSheet();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A modal lies over every page, also one that a reminder or a 401 opens meanwhile.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? "none" : "fade"}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top }, centred && styles.centred]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={pressScrim} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.panel,
            centred ? styles.dialog : [styles.sheet, { paddingBottom: bottom }],
          ]}
        >
          <Row style={styles.head}>
            <Column fill gap="xs">
              <Text role="heading" variant="title" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
                {title}
              </Text>
              {note ? (
                <Text variant="note" ink="quiet">
                  {note}
                </Text>
              ) : null}
            </Column>
            <RoundButton icon="close" label={t("close")} disabled={locked} onPress={onClose} />
          </Row>
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, Boolean(footer) && styles.aboveFooter]}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

/** A panel from the bottom, as tall as its content. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps) {
  return <Overlay {...props} />;
}

interface QuestionProps extends OverlayProps {
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
}

/** Asks before something that cannot be undone. It is open for as long as it is rendered. */
export function QuestionDialog(props: QuestionProps) {
  const { t } = useTranslation();
  return (
    <Overlay
      centred
      locked={props.busy}
      title={props.title}
      note={props.note}
      onClose={props.onClose}
    >
      <Text variant="small" ink="second">
        {props.text}
      </Text>
      {props.children}
      <Row wrap>
        <Button
          fill
          look="soft"
          label={props.cancelLabel ?? t("cancel")}
          disabled={props.busy}
          onPress={props.onClose}
        />
        <Button
          fill
          look={props.destructive ? "destructive" : "solid"}
          label={props.confirmLabel}
          busy={props.busy}
          onPress={props.onConfirm}
        />
      </Row>
    </Overlay>
  );
}

const useSheet = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: "center", paddingHorizontal: space.lg },
  panel: {
    width: "100%",
    maxHeight: "92%",
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  sheet: {
    maxWidth: size.column,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  dialog: { maxWidth: Math.min(size.popup, size.column - space.xxl), borderRadius: corner.control },
  head: { paddingLeft: space.xl, paddingRight: space.lg, paddingTop: space.lg },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.lg },
  header: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xs },
  aboveFooter: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
}));
