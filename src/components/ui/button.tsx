import { cva, type VariantProps } from "class-variance-authority";
import { LoaderCircle } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";
import { Link } from "./link";

export const buttonStyles = cva(
  [
    "inline-flex shrink-0 items-center justify-center gap-x1_5 whitespace-nowrap transition-colors select-none",
    "disabled:bg-bg-disabled disabled:text-fg-neutral-subtle pointer-coarse:min-h-11 pointer-coarse:min-w-11",
    "active:scale-[0.98] [&_svg]:size-[1.15em] [&_svg]:shrink-0",
  ],
  {
    variants: {
      look: {
        /** One in a view: its main action. */
        brand: "bg-bg-brand-solid text-fg-neutral-inverted hover:bg-bg-brand-solid-pressed",
        dark: "bg-bg-neutral-inverted text-fg-neutral-inverted hover:bg-bg-neutral-inverted-pressed",
        grey: "bg-bg-neutral-weak text-fg-neutral hover:bg-bg-neutral-weak-pressed",
        plain: "text-fg-neutral-muted hover:bg-bg-neutral-weak-alpha",
        danger: "bg-bg-critical-solid text-fg-neutral-inverted hover:bg-bg-critical-solid-pressed",
      },
      size: {
        small: "h-8 rounded-r2 px-x3 t3-bold",
        medium: "h-10 rounded-r2 px-x4 t4-bold",
        large: "h-13 rounded-r3 px-x5 t5-bold",
        icon: "size-9 rounded-r2 t5-bold",
      },
    },
    defaultVariants: { look: "grey", size: "medium" },
  },
);

export type ButtonLook = VariantProps<typeof buttonStyles>;

export interface ButtonProps extends ComponentProps<"button">, ButtonLook {
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard's focus. */
  busy?: boolean;
  icon?: ReactNode;
}

export function Button({ look, size, busy, icon, className, children, onClick, ...rest }: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-busy={busy}
      className={buttonStyles({ look, size, className })}
      onClick={busy ? (event): void => event.preventDefault() : onClick}
      {...rest}
    >
      {busy && <LoaderCircle className="animate-spin [&+svg]:hidden" />}
      {icon}
      {children}
    </button>
  );
}

export function ButtonLink({ look, size, className, ...rest }: ComponentProps<typeof Link> & ButtonLook): ReactNode {
  return <Link className={buttonStyles({ look, size, className })} {...rest} />;
}
