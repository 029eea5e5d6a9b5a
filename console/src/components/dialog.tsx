import { X } from "lucide-react";
import { Dialog as Radix } from "radix-ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "./button";

interface Props {
  title: string;
  about: string;
  /** Without it, the dialog cannot be dismissed. */
  onClose?(): void;
  closeLabel?: string;
  /** Closing would lose what was typed, so it takes a button and not a stray Esc. */
  typedIn?: boolean;
  actions?: ReactNode;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, about, onClose, closeLabel, typedIn, actions, children }: Props) {
  const { t } = useTranslation();
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  return (
    <Radix.Root open onOpenChange={onClose}>
      <Radix.Portal>
        <Radix.Overlay className="fixed inset-0 z-40 grid grid-cols-1 place-items-center bg-scrim p-3 backdrop-blur-sm duration-200 motion-safe:animate-in motion-safe:fade-in">
          <Radix.Content
            onInteractOutside={(event) => event.preventDefault()}
            onEscapeKeyDown={(event) => typedIn && event.preventDefault()}
            onCloseAutoFocus={() => opener?.focus()}
            className="washed relative flex max-h-[92dvh] w-full max-w-lg flex-col divide-y rounded-panel border bg-popover shadow-float duration-200 outline-none motion-safe:animate-in motion-safe:zoom-in-95"
          >
            <div className="py-5 pr-14 pl-6 wrap-anywhere">
              <Radix.Title className="text-lg font-semibold tracking-[-0.02em]">
                {title}
              </Radix.Title>
              <Radix.Description className="mt-1 text-muted-foreground">{about}</Radix.Description>
            </div>
            {children && (
              <div className="@container grid grid-cols-1 gap-4 overflow-y-auto p-6">
                {children}
              </div>
            )}
            {onClose && (
              <div className="flex flex-wrap justify-end gap-2 px-6 py-4">
                <Button onClick={onClose}>{closeLabel ?? t("cancel")}</Button>
                {actions}
                <IconButton
                  label={t("close")}
                  icon={X}
                  onClick={onClose}
                  className="absolute top-4 right-4"
                />
              </div>
            )}
          </Radix.Content>
        </Radix.Overlay>
      </Radix.Portal>
    </Radix.Root>
  );
}
