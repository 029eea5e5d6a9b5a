import { Page } from "@/components/page";

export function MapPage() {
  return <Page title="Map">{null}</Page>;
}
