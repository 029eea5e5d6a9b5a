import type { Paged } from "@kvarter/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { EmptyState, Loaded } from "@/components/states";
import { Paging } from "@/components/paging";
import { useListParams } from "./use-list-params";

interface Props<Row> {
  query: UseQueryResult<Paged<Row>>;
  filter: object;
  /** Shown when there are no rows even with no filter. */
  none: ReactNode;
  children(rows: Row[]): ReactNode;
}

/** One page of a list, or what stands in its place. */
export function PagedRows<Row>({ query, filter, none, children }: Props<Row>) {
  const { t } = useTranslation();
  const { clear, turnTo } = useListParams();
  const noMatches = (
    <EmptyState icon={SearchX} title={t("noMatches.title")} hint={t("noMatches.hint")}>
      <Button onClick={clear}>{t("noMatches.clear")}</Button>
    </EmptyState>
  );
  return (
    <Loaded query={query}>
      {({ rows, ...paging }) => {
        const narrowed = paging.total > 0 || Object.values(filter).some(Boolean);
        const blank = narrowed ? noMatches : none;
        return (
          <>
            {rows.length === 0 ? (
              blank
            ) : (
              <div key={`${paging.page} ${paging.total}`} className="relative overflow-y-auto">
                {children(rows)}
              </div>
            )}
            <Paging {...paging} onTurn={turnTo} />
          </>
        );
      }}
    </Loaded>
  );
}
