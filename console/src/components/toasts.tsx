import { CircleAlert, CircleCheck, X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Toaster } from "sonner";
import { IconTile } from "./badge";

export function Toasts() {
  const { t } = useTranslation();
  return (
    <Toaster
      // Above the save bar. In a top corner it would cover the tabs or the page's main button.
      position="bottom-center"
      offset={{ bottom: 88 }}
      mobileOffset={{ bottom: 88 }}
      // Under a dialog, whose buttons it could otherwise cover.
      className="z-30!"
      closeButton
      containerAriaLabel={t("messages")}
      icons={{
        close: <X />,
        success: <IconTile tone="good" icon={CircleCheck} />,
        error: <IconTile tone="bad" icon={CircleAlert} />,
      }}
      toastOptions={{
        unstyled: true,
        closeButtonAriaLabel: t("close"),
        classNames: {
          toast:
            "pointer-events-auto flex w-full items-center gap-3 rounded-row border border-input bg-popover p-3 font-sans shadow-float",
          content: "min-w-0 flex-1 wrap-anywhere",
          title: "font-semibold",
          description: "text-[13px] text-muted-foreground",
          closeButton:
            "order-last -ml-2 grid size-8 shrink-0 place-items-center rounded-control text-muted-foreground hover:bg-border",
          actionButton:
            "h-8 shrink-0 rounded-control border border-input bg-muted px-3 text-[13px] font-medium hover:bg-border",
        },
      }}
    />
  );
}
