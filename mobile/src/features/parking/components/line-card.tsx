import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Icon, type IconName } from "@/components/icon";
import { Text, type Ink } from "@/components/text";
import { corner, size, space } from "@/theme/tokens";

interface LineCardProps {
  icon: IconName;
  text: string;
  ink?: Ink;
  /** An action, on the right. */
  children?: ReactNode;
}

export function LineCard({ icon, text, ink, children }: LineCardProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} ink="quiet" />
      <Text variant="small" ink={ink} style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.control,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  text: { flex: 1 },
});
