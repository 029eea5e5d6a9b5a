import tailwind from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react(), tailwind()],
  // The console is about this size, and so is MapLibre, which loads only on pages with a map.
  build: { chunkSizeWarningLimit: 1100 },
  resolve: { tsconfigPaths: true },
});
