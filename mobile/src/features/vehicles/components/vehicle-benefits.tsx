import { useTranslation } from "react-i18next";
import { Section } from "@/components/section";
import { TileRow } from "@/components/tile-row";

const EFFECTS = [
  { name: "fuel", icon: "flash-outline", tone: "good" },
  { name: "size", icon: "resize-outline", tone: "info" },
  { name: "diesel", icon: "leaf-outline", tone: "caution" },
] as const;

/** What a vehicle changes, for a driver who has yet to add one. */
export function VehicleBenefits() {
  const { t } = useTranslation("vehicles");
  return (
    <Section overline={t("tailoring.title")}>
      {EFFECTS.map(({ name, ...look }) => (
        <TileRow key={name} {...look} {...t(`tailoring.${name}`, { returnObjects: true })} />
      ))}
    </Section>
  );
}
