import type { Spot } from "@kvarter/core";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { GeneralRulesLink } from "@/shared/place/general-rules-link";
import { useSurroundings } from "@/state/surroundings";

/** A detail page whose place is not in the cache: a sync can remove it while the page is open. */
export function MissingPlace({ spot, title, text }: { spot: Spot; title: string; text: string }) {
  const { coverage, retry } = useSurroundings(spot);
  return (
    <Page back title={title}>
      {coverage.state === "complete" ? (
        <Column>
          <Text ink="second">{text}</Text>
          <GeneralRulesLink />
        </Column>
      ) : (
        <CoverageNotice coverage={coverage} retry={retry} />
      )}
    </Page>
  );
}
