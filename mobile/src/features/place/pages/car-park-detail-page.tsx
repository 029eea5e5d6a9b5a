import { Page } from "@/components/page";

export function CarParkDetailPage() {
  return (
    <Page back title="Car park">
      {null}
    </Page>
  );
}
