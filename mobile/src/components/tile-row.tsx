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
  /** On the right. */
  children?: ReactNode;
}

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
