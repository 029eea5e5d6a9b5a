export const onboarding = {
  otherLanguage: "Dansk",
  switchTo: { light: "Switch to light theme", dark: "Switch to dark theme" },
  step: "Step {{step}} of {{steps}}",
  skip: "Skip",
  rules: {
    overline: "Parking in Denmark",
    title: "May I park here?",
    text: "Tap the map to see the rules, the price and when to move. It works offline too.",
    action: "Get started",
  },
  location: {
    overline: "Location",
    title: "Where you are",
    text: "See the rules as you pull in. Your position is saved only when you press “Park here”.",
    action: "Continue",
  },
  reminders: {
    overline: "Notifications",
    title: "Back in time",
    text: "Get a reminder before your time runs out. We send nothing else.",
    action: "Continue",
    sampleTitle: "15 minutes left",
    sampleText: "Move your car by 15:15",
  },
};
