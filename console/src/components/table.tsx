import { createLink } from "@tanstack/react-router";
import type { ComponentProps, ReactNode } from "react";
import { twMerge } from "tailwind-merge";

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
  /** Tells when the pointer or the focus comes to the row. */
  onMark?(): void;
  children: ReactNode;
}

export function Row({ onMark, ...props }: RowProps) {
  return (
    <tr
      onPointerEnter={onMark}
      onFocus={onMark}
      className="relative border-t transition-colors focus-within:bg-primary/8 hover:bg-primary/8"
      {...props}
    />
  );
}

export function Cell({ className, ...rest }: ComponentProps<"td">) {
  return <td className={twMerge(PADDING, "py-2.5", className)} {...rest} />;
}

/** The quiet second line of a cell. */
export function CellNote({ children }: { children: ReactNode }) {
  return <span className="block text-[13px] wrap-anywhere text-muted-foreground">{children}</span>;
}

/** A link that makes its whole row clickable. */
export const RowLink = createLink((props: ComponentProps<"a">) => (
  <a {...props} className="rounded font-semibold wrap-anywhere after:absolute after:inset-0" />
));
