import { Link } from "@tanstack/react-router";
import { Check, Languages, LogOut, Moon, Sun, UserRound } from "lucide-react";
import { DropdownMenu as Radix } from "radix-ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { usePreferences, useScheme, type Preferences } from "@/services/preferences";
import { useSignIn } from "@/services/sign-in-store";

const ITEM =
  "flex h-9 cursor-pointer items-center justify-between gap-6 rounded-lg px-3 outline-none data-highlighted:bg-border pointer-coarse:h-11";

function Menu({ opener, children }: { opener: ReactNode; children: ReactNode }) {
  return (
    <Radix.Root modal={false}>
      <Radix.Trigger asChild>{opener}</Radix.Trigger>
      <Radix.Portal>
        <Radix.Content
          align="end"
          sideOffset={8}
          className="z-40 min-w-44 rounded-control border border-input bg-popover p-1 shadow-float motion-safe:animate-in motion-safe:fade-in"
        >
          {children}
        </Radix.Content>
      </Radix.Portal>
    </Radix.Root>
  );
}

function PreferenceItems<Name extends keyof Preferences>({
  name,
  labels,
}: {
  name: Name;
  labels: Record<Preferences[Name], string>;
}) {
  return (
    <Radix.RadioGroup
      value={usePreferences((preferences) => preferences[name])}
      onValueChange={(value) => usePreferences.setState({ [name]: value })}
    >
      {Object.entries<string>(labels).map(([value, label]) => (
        <Radix.RadioItem key={value} value={value} className={ITEM}>
          {label}
          <Radix.ItemIndicator>
            <Check className="text-accent" />
          </Radix.ItemIndicator>
        </Radix.RadioItem>
      ))}
    </Radix.RadioGroup>
  );
}

export function LanguageMenu() {
  const { t } = useTranslation();
  return (
    <Menu opener={<IconButton label={t("language")} icon={Languages} />}>
      <PreferenceItems
        name="language"
        labels={{ system: t("asBrowser"), da: "Dansk", en: "English" }}
      />
    </Menu>
  );
}

export function ThemeMenu() {
  const { t } = useTranslation();
  return (
    <Menu
      opener={<IconButton label={t("theme.label")} icon={useScheme() === "dark" ? Moon : Sun} />}
    >
      <PreferenceItems
        name="theme"
        labels={{ system: t("asBrowser"), dark: t("theme.dark"), light: t("theme.light") }}
      />
    </Menu>
  );
}

export function AccountMenu() {
  const { t } = useTranslation("signIn");
  const email = useSignIn((signIn) => signIn.email);
  return (
    <Menu
      opener={
        <Button
          size="small"
          icon={UserRound}
          aria-label={t("account", { email })}
          className="ml-1 rounded-full max-xl:aspect-square max-xl:px-0"
        >
          <span className="max-w-36 truncate max-xl:hidden">{email}</span>
        </Button>
      }
    >
      <Radix.Label className="px-3 py-2 text-[13px] text-muted-foreground">{email}</Radix.Label>
      {/* By way of a link, so that an unsaved form gets to ask first. */}
      <Radix.Item asChild className={ITEM}>
        <Link to="/sign-in" state={{ signingOut: true }}>
          {t("signOut")}
          <LogOut />
        </Link>
      </Radix.Item>
    </Menu>
  );
}
