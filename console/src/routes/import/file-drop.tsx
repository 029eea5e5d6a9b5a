import { MAX_UPLOAD_BYTES } from "@kvarter/core";
import { FileCheck, Upload } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { twMerge } from "tailwind-merge";
import { IconTile } from "@/components/badge";
import { FieldError } from "@/components/field";

const ENDINGS = {
  osm: ".pbf,.geojson,.json",
  geojson: ".geojson,.json",
  json: ".json",
  csv: ".xlsx,.csv,.tsv,.txt",
};

const megabytes = (bytes: number) => Math.ceil(bytes / 2 ** 20);

interface Props {
  format: keyof typeof ENDINGS;
  file: File | undefined;
  /** Called with nothing when the file is too large to be sent at all. */
  onFile(file?: File): void;
}

export function FileDrop({ format, file, onFile }: Props) {
  const { t } = useTranslation("imports");
  const [refused, setRefused] = useState<File>();
  const limit = megabytes(MAX_UPLOAD_BYTES);

  function take(input: HTMLInputElement) {
    const chosen = input.files?.[0];
    if (!chosen) return;
    // Otherwise the same file could not be chosen again once it has been mended.
    input.value = "";
    const fits = chosen.size <= MAX_UPLOAD_BYTES;
    setRefused(fits ? undefined : chosen);
    onFile(fits ? chosen : undefined);
  }

  return (
    <>
      <div
        className={twMerge(
          "relative flex items-center gap-3 rounded-row border border-dashed border-input outline-accent transition-colors hover:border-accent hover:bg-primary/8 has-focus-visible:outline-2",
          file ? "px-4 py-3" : "flex-col px-6 py-7 text-center",
        )}
      >
        <IconTile tone="accent" icon={file ? FileCheck : Upload} />
        <div>
          <p className="text-base font-semibold wrap-anywhere">{file?.name ?? t("drop")}</p>
          <p className="text-[13px] text-muted-foreground">
            {file ? t("dropAnother") : t("fileHint", { format: t(`formats.${format}`), limit })}
          </p>
        </div>
        <input
          type="file"
          title=""
          aria-label={t("file")}
          accept={ENDINGS[format]}
          onChange={({ target }) => take(target)}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
        />
      </div>
      {refused && (
        <FieldError>
          {t("tooLarge", { name: refused.name, size: megabytes(refused.size), limit })}
        </FieldError>
      )}
    </>
  );
}
