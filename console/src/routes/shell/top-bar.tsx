import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import mark from "@/assets/mark.svg";
import { LanguageMenu, ThemeMenu } from "./menus";

export function TopBar({ tabs, account }: { tabs?: ReactNode; account?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <header className="top-0 z-30 border-b bg-background/70 backdrop-blur-xl lg:sticky">
      <div className="mx-auto grid max-w-7xl grid-cols-[1fr_auto] items-center gap-x-4 px-4 sm:px-6 lg:grid-cols-[1fr_auto_1fr]">
        <p className="flex h-14 items-center gap-2 text-[13px] font-semibold whitespace-nowrap">
          <img src={mark} alt="" className="size-6 max-w-none" />
          Kvarter
          <span className="caps font-mono font-normal text-muted-foreground max-[22rem]:hidden lg:max-xl:hidden">
            / {t("console")}
          </span>
        </p>
        <div className="max-lg:order-last max-lg:col-span-2">{tabs}</div>
        <div className="flex items-center justify-end gap-1">
          <LanguageMenu />
          <ThemeMenu />
          {account}
        </div>
      </div>
    </header>
  );
}
