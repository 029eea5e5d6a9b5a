import { Page } from "@/components/page";

export function ChecklistPage() {
  return (
    <Page back title="Checklist">
      {null}
    </Page>
  );
}
