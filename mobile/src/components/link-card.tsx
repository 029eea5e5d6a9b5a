import type { ComponentProps } from "react";
import { Card } from "./card";
import { Icon } from "./icon";
import { TileRow } from "./tile-row";
import { Touchable } from "./touchable";

interface LinkCardProps extends Omit<ComponentProps<typeof TileRow>, "children"> {
  /** It leads out of the app. */
  external?: boolean;
  onPress(): void;
}

export function LinkCard({ external, onPress, ...row }: LinkCardProps) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <TileRow {...row}>
          <Icon name={external ? "open-outline" : "chevron-forward"} size={18} ink="quiet" />
        </TileRow>
      </Card>
    </Touchable>
  );
}
