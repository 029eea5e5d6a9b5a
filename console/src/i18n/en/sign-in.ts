export const signIn = {
  title: "Sign in",
  overline: "For staff",
  about: "We mail you a code, so there is no password to remember.",
  caption: {
    title: "Keep Denmark's parking rules right.",
    about:
      "Zones, prices and car parks that you save here reach every driver's phone at its next sync.",
  },
  email: "E-mail",
  emailWanted: "Write an address such as name@example.com.",
  sendCode: "Send code",
  notSent: "No code was sent",
  code: "Code",
  codeSent: "Sent to {{email}}. It lasts {{minutes}} minutes.",
  codeWanted: "The code has {{digits}} digits.",
  sendAgain: "Send a new code",
  sentAgain: "A new code is on its way",
  otherAddress: "Use another address",
  notStaff: {
    title: "{{email}} is not a staff address",
    hint: "Ask whoever runs the Kvarter server to add you.",
  },
  lapsed: {
    title: "Sign in again",
    about: "Your sign-in has ended. Your work is still here, and carries on once you are back in.",
  },
  account: "Account: {{email}}",
  signOut: "Sign out",
};
