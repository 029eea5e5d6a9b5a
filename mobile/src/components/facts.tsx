import { useLargeText, useNarrow } from "@/hooks/use-screen-size";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text, type Ink } from "./text";

export interface Fact {
  icon: IconName;
  label: string;
  value: string;
  ink?: Ink;
}

export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  const styles = useSheet();
  const flexBasis = useLargeText() ? "100%" : "40%";
  const paddingHorizontal = useNarrow() ? space.md : space.lg;
  return (
    <Row wrap align="stretch">
      {facts.map(({ icon, label, value, ink }) => (
        <Column key={label} gap="sm" style={[styles.cell, { flexBasis, paddingHorizontal }]}>
          <Row gap="sm">
            <Icon name={icon} size={16} ink="quiet" />
            <Text variant="overline" ink="quiet">
              {label}
            </Text>
          </Row>
          <Text weight="bold" ink={ink}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function ValueLine({
  label,
  value,
  mono,
}: {
  label: string;
  value: string;
  mono?: boolean;
}) {
  return (
    <Row spread wrap align="flex-start" style={useSheet().line}>
      <Text variant="small" ink="quiet">
        {label}
      </Text>
      <Text variant={mono ? "mono" : "small"}>{value}</Text>
    </Row>
  );
}

const useSheet = paletteStyles((palette) => ({
  cell: {
    flexGrow: 1,
    minHeight: 80,
    paddingVertical: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.tile,
  },
  line: { paddingVertical: space.xs, rowGap: 0 },
}));
