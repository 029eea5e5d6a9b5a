import type { Instant, Neighbour, Place } from "@kvarter/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider } from "@/components/card";
import { Icon } from "@/components/icon";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { TileRow } from "@/components/tile-row";
import { Touchable } from "@/components/touchable";
import { usePhrases } from "@/hooks/use-phrases";
import { statusLook } from "@/theme/status-look";
import { space } from "@/theme/tokens";

/** Every place that the car may really be in. The card names only the first. */
export function CloseBy({ neighbours, at }: { neighbours: readonly Neighbour[]; at: Instant }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const navigation = useNavigation();
  const open = ({ spot, carPark }: Place) =>
    navigation.dispatch(
      StackActions.push(carPark ? "CarParkDetail" : "ZoneDetail", { spot, carParkId: carPark?.id }),
    );
  return (
    <Section overline={t("closeBy.title")}>
      <Card flush testID="close-by">
        {neighbours.map((neighbour, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => open(neighbour.place)} style={styles.row}>
              <TileRow
                {...statusLook[neighbour.place.carPark ? "private" : neighbour.terms.status]}
                title={phrases.placeName(neighbour.name)}
                note={phrases.neighbourTerms(neighbour, at)}
              >
                <Text variant="note" ink="quiet">
                  {phrases.distance(neighbour.distanceMeters)}
                </Text>
                <Icon name="chevron-forward" size={16} ink="quiet" />
              </TileRow>
            </Touchable>
          </Fragment>
        ))}
      </Card>
      <Text variant="note" ink="quiet">
        {t("closeBy.note")}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
