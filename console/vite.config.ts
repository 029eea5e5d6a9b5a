import tailwind from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/console/",
  plugins: [react(), tailwind()],
  // MapLibre is one module of about this size. It loads only on pages with a map.
  build: { chunkSizeWarningLimit: 1100 },
  resolve: { tsconfigPaths: true },
});
