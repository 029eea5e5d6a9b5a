import { Outlet } from "@tanstack/react-router";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog";
import { Toasts } from "@/components/toasts";
import { SignInSteps } from "@/routes/sign-in/sign-in-steps";
import { useSignIn } from "@/services/sign-in-store";
import { AccountMenu } from "./menus";
import { PageTabs } from "./page-tabs";
import { TopBar } from "./top-bar";

export function Layout() {
  return (
    <div className="flex min-h-dvh flex-col">
      <Outlet />
      <Toasts />
    </div>
  );
}

/** When the sign-in runs out, the page and its form stay as they are behind a dialog. */
export function StaffLayout() {
  const { t } = useTranslation(["common", "signIn"]);
  const lapsed = useSignIn(({ token }) => !token);
  return (
    <>
      <button
        type="button"
        onClick={() => document.querySelector("main")?.focus()}
        className="fixed top-2.5 left-4 z-50 rounded-control bg-primary px-4 py-2 font-semibold text-primary-foreground not-focus:sr-only"
      >
        {t("skipToPage")}
      </button>
      <TopBar tabs={<PageTabs />} account={<AccountMenu />} />
      <main
        tabIndex={-1}
        className="mx-auto flex w-full max-w-7xl flex-1 flex-col px-4 py-6 outline-none sm:px-6"
      >
        <Outlet />
      </main>
      {lapsed && (
        <Dialog title={t("signIn:lapsed.title")} about={t("signIn:lapsed.about")}>
          <SignInSteps />
        </Dialog>
      )}
    </>
  );
}
