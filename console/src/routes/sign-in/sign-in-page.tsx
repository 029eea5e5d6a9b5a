import { useLocation, useNavigate, useSearch } from "@tanstack/react-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import mark from "@/assets/mark.svg";
import { Surface } from "@/components/panel";
import { TopBar } from "@/routes/shell/top-bar";
import { signOut } from "@/services/sign-in";
import { useSignIn } from "@/services/sign-in-store";
import { SignInSteps } from "./sign-in-steps";
import { TownPicture } from "./town-picture";

export function SignInPage() {
  const { t } = useTranslation("signIn");
  const navigate = useNavigate();
  const { next = "/zones" } = useSearch({ from: "/sign-in" });
  const [signingOut] = useState(useLocation().state.signingOut);
  const token = useSignIn((signIn) => signIn.token);

  useEffect(() => {
    if (signingOut) signOut();
  }, [signingOut]);
  useEffect(() => {
    if (useSignIn.getState().token) void navigate({ href: next, replace: true });
  }, [token, next, navigate]);

  return (
    <>
      <title>{`${t("title")} · Kvarter`}</title>
      <TopBar />
      <main className="mx-auto grid w-full max-w-7xl flex-1 grid-cols-1 content-center gap-5 p-4 sm:p-6 lg:grid-cols-5">
        <Surface className="relative flex h-60 flex-col justify-end rounded-3xl lg:col-span-3 lg:h-[min(42rem,100dvh-7rem)]">
          <TownPicture />
          <div className="relative bg-linear-to-t from-card from-45% p-6 pt-16 lg:p-10 lg:pt-32">
            <p className="text-xl font-semibold tracking-[-0.03em] text-balance lg:text-3xl">
              {t("caption.title")}
            </p>
            <p className="mt-2 max-w-md text-[15px] text-muted-foreground max-lg:hidden">
              {t("caption.about")}
            </p>
          </div>
        </Surface>
        <Surface className="flex flex-col justify-center rounded-3xl p-6 sm:p-10 lg:col-span-2">
          <img src={mark} alt="" className="mb-6 size-12 max-lg:hidden" />
          <p className="caps text-accent">{t("overline")}</p>
          <h1 className="mt-1 text-3xl font-semibold tracking-[-0.03em]">{t("title")}</h1>
          <p className="mt-2 mb-7 text-[15px] text-muted-foreground">{t("about")}</p>
          <SignInSteps />
        </Surface>
      </main>
    </>
  );
}
