import type { RecordType } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { Plus } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { records } from "@/services/records";

export function NewRecordButton({ type }: { type: RecordType }) {
  const { t } = useTranslation("record");
  return (
    <Button asChild kind="main" icon={Plus}>
      <Link to={`${records[type].path}/new`}>{t(`${type}.new`)}</Link>
    </Button>
  );
}
