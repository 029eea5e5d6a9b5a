import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

/** Resolves with whether it worked. */
export const copyText = (text: string) => setStringAsync(text).catch(() => false);

/** Most browsers on a computer cannot share, so there the text is copied. */
export async function shareText(message: string): Promise<"offered" | "copied" | "failed"> {
  try {
    await Share.share({ message });
    return "offered";
  } catch (error) {
    // A browser rejects also when the driver closes its sheet.
    if ((error as Error).name === "AbortError") return "offered";
    return (await copyText(message)) ? "copied" : "failed";
  }
}
