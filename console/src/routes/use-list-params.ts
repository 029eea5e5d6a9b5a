import { useNavigate } from "@tanstack/react-router";

/** Moves through a list by changing its address. */
export function useListParams() {
  const navigate = useNavigate();
  const quietly = { to: ".", replace: true, resetScroll: false } as const;
  const narrow = (filter: object) =>
    navigate({ ...quietly, search: (old: object) => ({ ...old, ...filter, page: undefined }) });
  return {
    narrow,
    search: (q?: string) => narrow({ q }),
    clear: () => navigate({ ...quietly, search: {} }),
    turnTo: (page: number) => navigate({ to: ".", search: (old: object) => ({ ...old, page }) }),
  };
}
