import { Page } from "@/components/page";

export function VehiclesPage() {
  return <Page title="Vehicles">{null}</Page>;
}
