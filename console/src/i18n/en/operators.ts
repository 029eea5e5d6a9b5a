export const operators = {
  title: "Operators",
  about: "Who runs the zones and car parks, and how drivers pay them.",
  search: "Search operators",
  runs: "Runs",
  kinds: { municipal: "Municipal", private: "Private" },
  noPaymentMethods: "No ways to pay listed",
  paymentHint: "With commas between them, such as “EasyPark, OK, Pay machine”.",
  newHint: "Once it is saved, you can choose it for a zone or a car park.",
  addHint: "It is saved at once, and chosen in your form.",
  none: {
    title: "No operators yet",
    hint: "Every zone and car park needs one. An import brings its own.",
  },
};
