import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Column, Row } from "@/components/stack";
import { useNarrow } from "@/hooks/use-screen-size";
import { services } from "@/services/services";
import type { PhotoReader } from "../../hooks/use-photo-reader";
import { ProblemNotice } from "./problem-notice";

export function PhotoButtons({ pick, busyWith, problem, cropping }: PhotoReader) {
  const { t } = useTranslation("signs");
  const narrow = useNarrow();
  const { PictureTool } = services();
  return (
    <>
      <Column gap="xs">
        <Row wrap gap="sm">
          <Button
            fill
            icon={narrow ? undefined : "camera-outline"}
            label={t("photo.take")}
            busy={busyWith === "camera"}
            onPress={() => pick("camera")}
          />
          <Button
            fill
            look="soft"
            icon={narrow ? undefined : "image-outline"}
            label={t("photo.choose")}
            busy={busyWith === "library"}
            onPress={() => pick("library")}
          />
        </Row>
        {PictureTool && <PictureTool onPick={pick} />}
      </Column>
      {problem && !cropping && <ProblemNotice problem={problem} />}
    </>
  );
}
