import { SYMBOL_SCOPES, VEHICLE_SYMBOLS, type PostedSign, type VehicleSymbol } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/choice-pills";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { SymbolPicture } from "@/components/pictogram";
import { updateSign } from "../store";
import { OptionTile } from "./option-tile";

export function SymbolsPanel({ sign }: { sign: PostedSign }) {
  const { t } = useTranslation("signs");
  const undecided = sign.symbols.length > 0 && !sign.scope;
  const toggle = (pressed: VehicleSymbol) =>
    updateSign({
      symbols: VEHICLE_SYMBOLS.filter((each) => sign.symbols.includes(each) !== (each === pressed)),
    });
  return (
    <>
      <Row align="flex-start">
        <Row fill wrap gap="xs">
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
        <Column role="radiogroup" aria-label={t("symbols.scope")} gap="xs">
          {SYMBOL_SCOPES.map((scope) => (
            <Pill
              key={scope}
              role="radio"
              label={t(`symbols.${scope}`)}
              chosen={scope === sign.scope}
              onPress={() => updateSign({ scope })}
            />
          ))}
        </Column>
      </Row>
      <Text variant="note" ink={undecided ? "caution" : "quiet"}>
        {t("symbols.hint")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ symbol: { flexBasis: "22%" } });
