/** For a `ref`. */
export const bringIntoView = (element: HTMLElement | null) =>
  void element?.scrollIntoView({ block: "nearest" });
