import { enableCompileCache } from "node:module";

// Loading is most of a short verb's time. The cache helps only with what is imported after this.
enableCompileCache();
const { runProgram } = await import("./program.ts");
await runProgram();
