import { Asset } from "expo-asset";
import { Button } from "@/components/button";
import { useLanguage } from "@/i18n/language";
import { words } from "../control/words";
import samplePole from "./sample-pole.jpg";

/** A rendered pole, for whoever has no Danish sign at hand. */
export function SamplePicture({ onPick }: { onPick(picture: { uri: string }): void }) {
  const label = words[useLanguage()].samplePicture;
  async function pick() {
    const { localUri, uri } = await Asset.fromModule(samplePole).downloadAsync();
    onPick({ uri: localUri ?? uri });
  }
  return <Button look="plain" icon="flask-outline" label={label} onPress={() => void pick()} />;
}
