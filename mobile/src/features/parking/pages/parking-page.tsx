import { Page } from "@/components/page";

export function ParkingPage() {
  return <Page title="Parking">{null}</Page>;
}
