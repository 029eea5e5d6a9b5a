import type { UseQueryResult } from "@tanstack/react-query";
import { CloudOff, LoaderCircle, RotateCw, type LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { failureText } from "@/i18n/failure-text";
import { Button } from "./button";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** Says why there is nothing to show, and offers the way on. */
export function EmptyState({ icon: Icon, title, hint, children }: EmptyStateProps) {
  return (
    <div className="m-4 flex flex-1 flex-col items-center justify-center rounded-row border border-dashed border-input px-6 py-10 text-center sm:m-5">
      <Icon className="mb-3 size-7 text-muted-foreground" strokeWidth={1.5} />
      <p className="text-base font-semibold">{title}</p>
      <p className="mt-1 max-w-sm text-balance text-muted-foreground">{hint}</p>
      {children && <div className="mt-4 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <p
      role="status"
      className="m-4 flex flex-1 items-center justify-center gap-2.5 rounded-row border px-6 py-10 text-muted-foreground sm:m-5"
    >
      <LoaderCircle className="animate-spin text-accent" />
      {label ?? t("loading")}
    </p>
  );
}

export function FailedLoad({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} title={t("loadFailed")} hint={failureText(error)}>
      <Button icon={RotateCw} onClick={onRetry}>
        {t("retry")}
      </Button>
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** What has been loaded stays on show, also when a later refresh fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <FailedLoad error={query.error} onRetry={() => void query.refetch()} />;
  return <Loading />;
}
