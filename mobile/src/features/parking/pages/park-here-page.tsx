import { Page } from "@/components/page";

export function ParkHerePage() {
  return (
    <Page back title="Park here">
      {null}
    </Page>
  );
}
