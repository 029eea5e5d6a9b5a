import { Page } from "@/components/page";

export function ReadSignPage() {
  return (
    <Page back title="Read a sign">
      {null}
    </Page>
  );
}
