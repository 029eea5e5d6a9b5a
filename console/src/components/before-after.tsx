import { ArrowRight } from "lucide-react";

export function BeforeAfter({ before, after }: { before?: string; after?: string }) {
  return (
    <span className="wrap-anywhere">
      {before && <del className="text-muted-foreground">{before}</del>}
      {before && after && <ArrowRight className="mx-1.5 inline size-3.5 text-muted-foreground" />}
      {after && <ins className="font-semibold text-good no-underline">{after}</ins>}
    </span>
  );
}
