import { Page } from "@/components/page";

export function ZoneDetailPage() {
  return (
    <Page back title="Zone">
      {null}
    </Page>
  );
}
