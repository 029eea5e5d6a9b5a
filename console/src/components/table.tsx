import { createLink } from "@tanstack/react-router";
import { ChevronLeft, ChevronRight } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { twMerge } from "tailwind-merge";
import { IconButton } from "./button";

const PADDING = "px-2.5 first:pl-4 last:pr-4 sm:first:pl-5 sm:last:pr-5";

interface Column {
  label: string;
  className?: string;
  /** Keeps the label for screen readers alone. */
  unseen?: boolean;
}

interface Props {
  label: string;
  columns: Column[];
  children: ReactNode;
}

export function Table({ label, columns, children }: Props) {
  return (
    <table aria-label={label} className="w-full table-fixed text-left">
      <thead>
        <tr>
          {columns.map(({ label, className, unseen }) => (
            <th
              key={label}
              scope="col"
              className={twMerge(PADDING, "caps h-10 text-muted-foreground", className)}
            >
              <span className={unseen ? "sr-only" : undefined}>{label}</span>
            </th>
          ))}
        </tr>
      </thead>
      <tbody>{children}</tbody>
    </table>
  );
}

interface RowProps {
  /** Tells when the pointer or the focus comes to the row, and when it leaves. */
  onMark?(marked: boolean): void;
  children: ReactNode;
}

export function Row({ onMark, ...props }: RowProps) {
  const [come, leave] = [() => onMark?.(true), () => onMark?.(false)];
  return (
    <tr
      onPointerEnter={come}
      onPointerLeave={leave}
      onFocus={come}
      onBlur={leave}
      className="relative border-t transition-colors focus-within:bg-primary/8 hover:bg-primary/8"
      {...props}
    />
  );
}

export function Cell({ className, ...rest }: ComponentProps<"td">) {
  return <td className={twMerge(PADDING, "py-2.5", className)} {...rest} />;
}

/** The quiet second line of a cell. */
export function Aside({ children }: { children: ReactNode }) {
  return <span className="block text-[13px] wrap-anywhere text-muted-foreground">{children}</span>;
}

/** A link that makes its whole row clickable. */
export const RowLink = createLink((props: ComponentProps<"a">) => (
  <a {...props} className="rounded font-semibold wrap-anywhere after:absolute after:inset-0" />
));

interface PagingProps {
  page: number;
  pageSize: number;
  total: number;
  onTurn(page: number): void;
}

export function Paging({ page, pageSize, total, onTurn }: PagingProps) {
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
