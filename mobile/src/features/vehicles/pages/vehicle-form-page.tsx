import { Page } from "@/components/page";

export function VehicleFormPage() {
  return (
    <Page back title="Vehicle">
      {null}
    </Page>
  );
}
