import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLargeText, useNarrow } from "@/hooks/use-screen-size";
import type { ToneName } from "@/theme/tokens";
import { IconTile, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface TileRowProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  note: string;
  children?: ReactNode;
}

/** Any children stand on the right, or below large text. Where words need its room, the tile goes. */
export function TileRow({ icon, tone, title, note, children }: TileRowProps) {
  const [narrow, largeText] = [useNarrow(), useLargeText()];
  const crowded = largeText || (narrow && Boolean(children));
  return (
    <Row wrap={largeText}>
      {!crowded && <IconTile name={icon} tone={tone} />}
      <Column fill gap="none" style={largeText && styles.wide}>
        <Text weight="semibold">{title}</Text>
        <Text variant="note" ink="quiet">
          {note}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** Heads a card that has no answer to give yet. */
export function TileHeading({ icon, tone, title, note, children }: TileRowProps) {
  return (
    <Row align="flex-start">
      <IconTile name={icon} tone={tone} />
      <Column fill gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" ink="quiet">
          {note}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { minWidth: "70%" } });
