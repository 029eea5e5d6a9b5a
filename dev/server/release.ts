// Builds what the npm package holds.
import { appBuild, buildWithProgress, commandBuild, consoleBuild } from "./builds.ts";

await buildWithProgress([commandBuild, appBuild("release"), consoleBuild]);
