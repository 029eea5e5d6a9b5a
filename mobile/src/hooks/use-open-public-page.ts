import { useTranslation } from "react-i18next";
// In a browser this one opens a new tab. Expo's leaves the page, and a running reminder with it.
import { Linking } from "react-native";
import { toast } from "@/components/toast";
import { useLanguage } from "@/i18n/language";
import { serverUrl } from "@/services/server-url";
import { usePalette } from "@/theme/use-palette";

/** Opens one of the server's pages in the browser, in the app's language and theme. */
export function useOpenPublicPage() {
  const { t } = useTranslation("about");
  const language = useLanguage();
  const { scheme } = usePalette();
  return (page: "privacy" | "delete-account") => {
    const address = `${serverUrl}/${page}`;
    Linking.openURL(`${address}?lang=${language}&theme=${scheme}`).catch(() =>
      toast({ tone: "bad", title: t("notOpened"), text: address, lasting: true }),
    );
  };
}
