import { Page } from "@/components/page";

export function OnboardingPage() {
  return <Page title="Kvarter">{null}</Page>;
}
