export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  done: "Done",
  save: "Save",
  loading: "Loading",
  retry: "Try again",
  openSettings: "Open settings",
  tabs: { Map: "Map", Parking: "Parking", Vehicles: "Vehicles", Account: "Account" },
  crash: {
    title: "Something went wrong",
    text: "Your parking and reminder are safe. Until Kvarter is back, go by the signs.",
  },
};
