import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "@/components/notice";
import { LARGEST_PICTURE, type PhotoProblem } from "@/services/photo/picture";
import { openSystemSettings } from "@/services/system-settings";

export function ProblemNotice({ problem }: { problem: PhotoProblem }) {
  const { t } = useTranslation(["signs", "common"]);
  const openSettings = problem === "camera_refused" && openSystemSettings;
  return (
    <View role="alert">
      <Notice
        tone="caution"
        title={t(`photo.problems.${problem}.title`)}
        note={t(`photo.problems.${problem}.note`, LARGEST_PICTURE)}
        action={
          openSettings ? { label: t("common:openSettings"), onPress: openSettings } : undefined
        }
      />
    </View>
  );
}
