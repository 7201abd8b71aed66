import NextLink from "next/link";
import type { ComponentProps, ReactNode } from "react";

/** Pages refresh whenever the venue changes, and every refresh would prefetch every link again. */
export function Link(props: ComponentProps<typeof NextLink>): ReactNode {
  return <NextLink prefetch={false} {...props} />;
}

export function TextLink(props: Omit<ComponentProps<typeof NextLink>, "className">): ReactNode {
  return <Link className="font-medium text-fg-brand underline underline-offset-2" {...props} />;
}

/** The name that leads from a table's row to its page. */
export function RowLink(props: Omit<ComponentProps<typeof NextLink>, "className">): ReactNode {
  return <Link className="font-bold wrap-anywhere underline-offset-2 hover:underline" {...props} />;
}
