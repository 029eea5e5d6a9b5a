import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button";
import { Sheet } from "@/components/overlay";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import type { Cropping, PhotoReader } from "../../hooks/use-photo-reader";
import { CropFrame } from "./crop-frame";
import { ProblemNotice } from "./problem-notice";

/** What the sheet needs for all but the picture, without and with a notice. */
const RESERVED = { plain: 300, notice: 370 };
const LEAST_HEIGHT = 140;

export function CropSheet(props: PhotoReader & { cropping: Cropping }) {
  const { cropping, busyWith, problem, read, close } = props;
  const { picture } = cropping;
  const busy = busyWith === "reading";
  const { t } = useTranslation("signs");
  const [frame, setFrame] = useState(cropping.frame);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - RESERVED[problem ? "notice" : "plain"];
  const waiting = [
    t("photo.crop.reading"),
    ...(Platform.OS === "web" ? [t("photo.crop.firstTime")] : []),
  ];
  return (
    <Sheet
      title={t("photo.crop.title")}
      onClose={close}
      header={
        <CropFrame
          picture={picture}
          frame={frame}
          maxHeight={Math.max(room, LEAST_HEIGHT)}
          onChange={busy ? undefined : setFrame}
        />
      }
      footer={
        <Row wrap gap="sm">
          <Button fill look="soft" label={t("photo.typeInstead")} onPress={close} />
          <Button
            fill
            label={t("photo.crop.read")}
            busy={busy}
            onPress={() => read({ picture, frame })}
          />
        </Row>
      }
    >
      {problem ? (
        <ProblemNotice problem={problem} />
      ) : (
        <Text variant="note" ink="quiet" align="center" aria-live="polite">
          {busy ? waiting.join(" ") : t("photo.crop.note")}
        </Text>
      )}
    </Sheet>
  );
}
