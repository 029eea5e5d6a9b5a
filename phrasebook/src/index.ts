export type Language = "en" | "da";
