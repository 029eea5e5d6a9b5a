import { cva, type VariantProps } from "class-variance-authority";
import { LoaderCircle, type LucideIcon } from "lucide-react";
import { Slot } from "radix-ui";
import type { ComponentProps } from "react";
import { twMerge } from "tailwind-merge";

const look = cva(
  "inline-flex shrink-0 items-center justify-center gap-2 rounded-control border font-medium whitespace-nowrap transition-[translate,background-color,color] duration-200 disabled:pointer-events-none disabled:opacity-50 motion-safe:hover:-translate-y-px motion-safe:active:translate-y-0",
  {
    variants: {
      kind: {
        main: "border-transparent bg-primary font-semibold text-primary-foreground shadow-glow",
        plain: "border-input bg-muted hover:bg-border",
        quiet: "border-transparent text-muted-foreground hover:bg-border/60 hover:text-foreground",
        danger: "border-bad/35 bg-bad/10 font-semibold text-bad hover:bg-bad/15",
      },
      size: { small: "h-8 px-3 text-[13px]", medium: "h-9 px-3.5", large: "h-11 px-5" },
    },
    defaultVariants: { kind: "plain", size: "medium" },
  },
);

interface Props extends ComponentProps<"button">, VariantProps<typeof look> {
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** Lends the look to the child, such as a link. */
  asChild?: boolean;
}

export function Button({ kind, size, icon: Icon, busy, asChild, children, ...rest }: Props) {
  const Element = asChild ? Slot.Root : "button";
  return (
    <Element
      type={asChild ? undefined : "button"}
      {...rest}
      {...(busy && { "aria-disabled": true, onClick: (event) => event.preventDefault() })}
      className={twMerge(look({ kind, size }), "pointer-coarse:min-h-11", rest.className)}
    >
      {busy ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      <Slot.Slottable>{children}</Slot.Slottable>
    </Element>
  );
}

export function IconButton({ label, className, ...rest }: Props & { label: string }) {
  return (
    <Button
      kind="quiet"
      size="small"
      aria-label={label}
      title={label}
      className={twMerge("aspect-square px-0", className)}
      {...rest}
    />
  );
}
