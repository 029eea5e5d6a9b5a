import { Link, type LinkProps } from "@tanstack/react-router";
import { ArrowLeft } from "lucide-react";
import type { ReactNode } from "react";

interface Props {
  title: string;
  about?: ReactNode;
  parent?: { label: string; link: LinkProps };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, about, parent, actions, children }: Props) {
  return (
    <div className="flex flex-1 flex-col gap-5 duration-300 motion-safe:animate-in motion-safe:fade-in">
      <title>{`${title} · Kvarter`}</title>
      <div className="flex flex-wrap items-end justify-between gap-x-6 gap-y-3">
        <div className="min-w-0 flex-1 basis-80">
          {parent && (
            <Link
              {...parent.link}
              activeOptions={{ exact: true }}
              className="caps mb-1 inline-flex items-center gap-1.5 rounded py-1 text-accent hover:underline"
            >
              <ArrowLeft className="size-3.5" />
              {parent.label}
            </Link>
          )}
          <h1 className="text-3xl font-semibold tracking-[-0.03em] wrap-anywhere">{title}</h1>
          {about && <p className="mt-1 text-[15px] text-muted-foreground">{about}</p>}
        </div>
        {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
      </div>
      {children}
    </div>
  );
}
