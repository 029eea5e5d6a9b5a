import { Page } from "@/components/page";

export function GeneralRulesPage() {
  return (
    <Page back title="Rules">
      {null}
    </Page>
  );
}
