import type { EarlierStay } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Card, Divider } from "@/components/card";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { TileRow } from "@/components/tile-row";
import { Touchable } from "@/components/touchable";
import { statusLook } from "@/theme/status-look";
import { space } from "@/theme/tokens";
import { useStayRecord } from "../hooks/use-stay-record";

const AT_A_TIME = 10;

export function EarlierStays({ stays }: { stays: EarlierStay[] }) {
  const { t } = useTranslation("parking");
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <Section overline={t("earlier.title")}>
      <Card flush>
        {stays.slice(0, shown).map((stay, index) => (
          <Fragment key={stay.session.id}>
            {index > 0 && <Divider />}
            <StayRow stay={stay} />
          </Fragment>
        ))}
      </Card>
      {stays.length > shown && (
        <Button
          look="plain"
          label={t("earlier.more")}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Section>
  );
}

function StayRow({ stay }: { stay: EarlierStay }) {
  const { session } = stay;
  const navigation = useNavigation();
  const { name, when, length, paid, cost } = useStayRecord(session);
  const look = statusLook[paid ? "paid" : (session.terms[0]?.status ?? "no_data")];
  return (
    <Touchable onPress={() => navigation.navigate("EarlierStay", stay)} style={styles.row}>
      <TileRow {...look} title={name} note={when}>
        <Column gap="none" align="flex-end">
          {paid && cost && (
            <Text weight="bold" ink="info">
              {cost}
            </Text>
          )}
          <Text variant="note" ink="quiet">
            {length}
          </Text>
        </Column>
      </TileRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
