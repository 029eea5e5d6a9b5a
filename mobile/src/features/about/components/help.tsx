import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider } from "@/components/card";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space } from "@/theme/tokens";

const TOPICS = ["noData", "sign", "paying", "disc", "reminder", "offline", "cost"] as const;

export function Help() {
  return (
    <Card flush>
      {TOPICS.map((topic, index) => (
        <Fragment key={topic}>
          {index > 0 && <Divider />}
          <Question topic={topic} />
        </Fragment>
      ))}
    </Card>
  );
}

function Question({ topic }: { topic: (typeof TOPICS)[number] }) {
  const { t } = useTranslation("about");
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Text variant="small" weight="medium" style={styles.words}>
          {t(`help.${topic}.question`)}
        </Text>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={18} ink="quiet" />
      </Touchable>
      {open && (
        <Text variant="small" ink="quiet" style={styles.answer}>
          {t(`help.${topic}.answer`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
  words: { flex: 1 },
  answer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
