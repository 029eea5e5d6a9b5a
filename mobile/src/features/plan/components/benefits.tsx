import { useTranslation } from "react-i18next";
import { Section } from "@/components/section";
import { TileRow } from "@/components/tile-row";

const BENEFITS = [
  { name: "reminder", icon: "notifications-outline" },
  { name: "vehicle", icon: "car-outline" },
  { name: "signs", icon: "reader-outline" },
] as const;

export function Benefits() {
  const { t } = useTranslation("plan");
  return (
    <Section overline={t("benefits.title")}>
      {BENEFITS.map(({ name, icon }) => (
        <TileRow key={name} icon={icon} {...t(`benefits.${name}`, { returnObjects: true })} />
      ))}
    </Section>
  );
}
