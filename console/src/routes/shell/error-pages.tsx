import { Link } from "@tanstack/react-router";
import { Compass, RotateCw, TriangleAlert } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { EmptyState } from "@/components/states";

export function MissingPage() {
  const { t } = useTranslation();
  return (
    <Page title={t("missing.heading")}>
      <Surface>
        <EmptyState icon={Compass} title={t("missing.title")} hint={t("missing.hint")}>
          <Button asChild kind="main">
            <Link to="/zones">{t("missing.home")}</Link>
          </Button>
        </EmptyState>
      </Surface>
    </Page>
  );
}

export function CrashPage() {
  const { t } = useTranslation();
  return (
    <Surface>
      <EmptyState icon={TriangleAlert} title={t("crash.title")} hint={t("crash.hint")}>
        <Button icon={RotateCw} onClick={() => location.reload()}>
          {t("retry")}
        </Button>
      </EmptyState>
    </Surface>
  );
}
