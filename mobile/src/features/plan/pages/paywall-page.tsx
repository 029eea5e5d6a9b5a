import { Page } from "@/components/page";

export function PaywallPage() {
  return (
    <Page back title="Plan">
      {null}
    </Page>
  );
}
