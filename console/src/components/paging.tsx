import { ChevronLeft, ChevronRight } from "lucide-react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./button";

interface Props {
  page: number;
  pageSize: number;
  total: number;
  onTurn(page: number): void;
}

export function Paging({ page, pageSize, total, onTurn }: Props) {
  const { t } = useTranslation();
  const pages = Math.max(1, Math.ceil(total / pageSize));
  if (pages === 1 && page === 1) return null;
  return (
    <nav
      aria-label={t("paging.label")}
      className="mt-auto flex items-center gap-2 border-t px-4 py-2 sm:px-5"
    >
      <p className="mr-auto font-mono text-[13px] text-muted-foreground">
        {t("paging.position", { page, pages })}
      </p>
      <IconButton
        kind="plain"
        label={t("paging.previous")}
        icon={ChevronLeft}
        disabled={page <= 1}
        onClick={() => onTurn(Math.min(page - 1, pages))}
      />
      <IconButton
        kind="plain"
        label={t("paging.next")}
        icon={ChevronRight}
        disabled={page >= pages}
        onClick={() => onTurn(page + 1)}
      />
    </nav>
  );
}
