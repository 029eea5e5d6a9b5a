import type { Terms } from "@kvarter/core";
import { Badge } from "@/components/badge";
import { statusLook } from "@/theme/status-look";
import { usePhrases } from "@/hooks/use-phrases";

export function StatusBadge({ terms }: { terms: Terms }) {
  return <Badge label={usePhrases().status(terms)} {...statusLook[terms.status]} />;
}
