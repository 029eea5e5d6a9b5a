import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { Button } from "@/components/button";
import { failureText } from "@/i18n/failure-text";
import { downloadExport, type ExportName } from "@/services/imports";

export function DownloadButton({ name, children }: { name: ExportName; children: string }) {
  const { t } = useTranslation("imports");
  const download = useMutation({
    mutationFn: downloadExport,
    onError: (error) => toast.error(t("export.failed"), { description: failureText(error) }),
  });
  return (
    <Button icon={Download} busy={download.isPending} onClick={() => download.mutate(name)}>
      {children}
    </Button>
  );
}
