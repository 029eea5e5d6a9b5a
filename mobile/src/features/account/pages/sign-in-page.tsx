import { Page } from "@/components/page";

export function SignInPage() {
  return (
    <Page back title="Sign in">
      {null}
    </Page>
  );
}
