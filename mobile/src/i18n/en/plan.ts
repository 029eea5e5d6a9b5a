export const plan = {
  name: "Kvarter Plus",
  overline: "Subscription",
  badge: {
    offer: "First month free",
    trial: "Free trial",
    subscribed: "Subscribed",
    lapsed: "No subscription",
  },
  standing: {
    offer: "Try it all for a month",
    trial: "Your free month is running",
    subscribed: "You are subscribed",
    lapsed: "Your free month has ended",
  },
  daysFree: "days free",
  daysLeft_one: "day left",
  daysLeft_other: "days left",
  until: "until {{day}}",
  trialLeft_one: "{{count}} day left of your free month",
  trialLeft_other: "{{count}} days left of your free month",
  subscribedText:
    "Thank you. You can change or cancel the subscription in the store where you bought it.",
  price: {
    perMonth: "per month",
    now: { title: "Renews monthly", note: "Cancel whenever you like" },
    later: { title: "Afterwards", note: "Only if you choose to subscribe" },
    failed: { title: "No price yet", note: "The store did not answer." },
  },
  benefits: {
    title: "What you get",
    reminder: { title: "A reminder in time", note: "Before your time runs out, even offline." },
    vehicle: { title: "Rules for your car", note: "Tailored to its fuel and size." },
    signs: { title: "Any sign explained", note: "Tap it in and see if you may park." },
  },
  alwaysFree: "The map, the prices and the checklist are always free.",
  startTrial: "Start free month",
  subscribe: "Subscribe",
  restore: "Restore purchase",
  carryOn: "Continue",
  alreadyBought: "The store already has your subscription. Restore it to use it here.",
  paid: "Your purchase is safe",
  paidNote: "We can't reach Kvarter right now. Your subscription starts as soon as we can.",
  notOnSale: "Not on sale yet",
  notOnSaleNote: "You can't subscribe in this version, and nothing is ever charged.",
  trouble: {
    subscribeFailed: {
      title: "The purchase did not go through",
      text: "Your plan is unchanged. Check your payment method and try again.",
    },
    restoreFailed: {
      title: "The store did not answer",
      text: "Check your connection and try again.",
    },
    nothingToRestore: {
      title: "No purchase to restore",
      text: "Check that this phone uses the store account that you paid with.",
    },
    refused: {
      title: "We could not confirm the purchase",
      text: "It may have run out, or belong to another Kvarter account.",
    },
  },
};
