import { SYMBOL_SCOPES, VEHICLE_SYMBOLS, type PostedSign, type VehicleSymbol } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/choice-pills";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { SymbolPicture } from "@/components/pictogram";
import { useNarrow } from "@/hooks/use-screen-size";
import { updateSign } from "../store";
import { OptionTile } from "./option-tile";

/** `index` is the sign's place on the pole, if it may not be the current one. */
export function SymbolsPanel({ sign, index }: { sign: PostedSign; index?: number }) {
  const { t } = useTranslation("signs");
  const narrow = useNarrow();
  const Scopes = narrow ? Row : Column;
  const undecided = sign.symbols.length > 0 && !sign.scope;
  const toggle = (pressed: VehicleSymbol) =>
    updateSign(
      {
        symbols: VEHICLE_SYMBOLS.filter(
          (each) => sign.symbols.includes(each) !== (each === pressed),
        ),
      },
      index,
    );
  return (
    <>
      <Row wrap={narrow} align="flex-start">
        <Row fill wrap gap="xs" style={narrow && styles.ownRow}>
          {VEHICLE_SYMBOLS.map((symbol) => (
            <OptionTile
              key={symbol}
              role="checkbox"
              label={t(`symbols.names.${symbol}`)}
              chosen={sign.symbols.includes(symbol)}
              onPress={() => toggle(symbol)}
              style={styles.symbol}
            >
              <SymbolPicture symbol={symbol} width={40} />
            </OptionTile>
          ))}
        </Row>
        <Scopes role="radiogroup" aria-label={t("symbols.scope")} gap="xs">
          {SYMBOL_SCOPES.map((scope) => (
            <Pill
              key={scope}
              role="radio"
              label={t(`symbols.${scope}`)}
              chosen={scope === sign.scope}
              onPress={() => updateSign({ scope }, index)}
            />
          ))}
        </Scopes>
      </Row>
      <Text variant="note" ink={undecided ? "caution" : "quiet"}>
        {t("symbols.hint")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ symbol: { flexBasis: "22%" }, ownRow: { minWidth: "100%" } });
