import { withoutLine, type PlateReading, type PostedSign } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text, type Ink } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { usePhrases } from "@/hooks/use-phrases";
import { size, space } from "@/theme/tokens";
import { FacePicture } from "../drawings/face";
import { updateSign, removeSign } from "../store";

interface LineByLineProps {
  sign: PostedSign;
  plate: PlateReading;
  /** The sign's place on the pole. */
  index: number;
}

/** One sign and each line of its plate, with what it means and a way to take it off. */
export function LineByLine({ sign, plate: { lines, symbolEffect }, index }: LineByLineProps) {
  const { t } = useTranslation("signs");
  const { signLine } = usePhrases();
  const { face, symbols, scope } = sign;
  const names = symbols.map((symbol) => t(`symbols.names.${symbol}`)).join(", ");
  return (
    <Card flush>
      <Entry
        picture={<FacePicture face={face} side={size.tile} />}
        text={t(`faces.${face}.name`)}
        meaning={t(`faces.${face}.means`)}
        onRemove={() => removeSign(index)}
      />
      {lines.map((line) => (
        <Entry
          key={line.source}
          text={line.text}
          ink={line.red ? "bad" : "main"}
          meaning={line.state === "understood" ? signLine(line.meanings) : t(`lines.${line.state}`)}
          doubted={line.state !== "understood"}
          onRemove={() => updateSign(withoutLine(sign, line), index)}
        />
      ))}
      {symbolEffect && (
        <Entry
          text={scope ? `${t(`symbols.${scope}`)}: ${names}` : names}
          meaning={[
            t(`symbols.effect.${symbolEffect}`),
            ...(symbols.includes("car") ? [t("symbols.carCoversVans")] : []),
          ].join(" ")}
          doubted={symbolEffect === "unclear"}
          onRemove={() => updateSign({ symbols: [], scope: null }, index)}
        />
      )}
    </Card>
  );
}

interface EntryProps {
  /** Only the sign itself has one. The lines under it show whether they were understood. */
  picture?: ReactNode;
  text: string;
  ink?: Ink;
  meaning: string;
  doubted?: boolean;
  onRemove(): void;
}

function Entry({ picture, text, ink, meaning, doubted, onRemove }: EntryProps) {
  const { t } = useTranslation("signs");
  return (
    <>
      {!picture && <Divider />}
      <Row style={styles.entry}>
        <Column align="center" style={styles.picture}>
          {picture ?? (
            <Icon
              name={doubted ? "alert-circle-outline" : "return-down-forward-outline"}
              ink={doubted ? "caution" : "quiet"}
            />
          )}
        </Column>
        <Column accessible fill gap="none">
          <Text weight="semibold" ink={ink}>
            {text}
          </Text>
          {meaning ? (
            <Text variant="note" ink={doubted ? "caution" : "quiet"}>
              {meaning}
            </Text>
          ) : null}
        </Column>
        <Touchable
          aria-label={t("lines.remove", { line: text })}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon name="close" ink="quiet" />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { paddingVertical: space.md, paddingLeft: space.md, paddingRight: space.xs },
  picture: { width: size.tile },
  remove: {
    width: size.touch,
    height: size.touch,
    marginLeft: -space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
});
