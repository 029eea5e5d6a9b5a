import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { NoticeLine } from "@/components/notice";

export function GeneralRulesLink() {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  return (
    <NoticeLine
      tone="neutral"
      icon="book-outline"
      text={t("general.link")}
      onPress={() => navigation.navigate("GeneralRules")}
    />
  );
}
