import type { ReactNode } from "react";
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

/** Any children stand on the right. */
export function TileRow({ icon, tone, title, note, children }: TileRowProps) {
  return (
    <Row>
      <IconTile name={icon} tone={tone} />
      <Column fill gap="none">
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
