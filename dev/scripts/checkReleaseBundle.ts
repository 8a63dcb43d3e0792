import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { runScript } from "../backend/processGroup";

// Exports the release entry for both phones, and fails if it holds a module of the tooling.

const OUTPUT_DIRECTORY = "build/release";
const PLATFORMS = ["ios", "android"];

function listBundledPaths(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources,
    );
}

runScript(async (group) => {
  const exitCode = await group.runCommand({
    command: "expo",
    args: [
      "export",
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      "--source-maps",
      "--no-bytecode",
      `--output-dir=${OUTPUT_DIRECTORY}`,
    ],
  });
  if (exitCode !== 0) return exitCode;

  for (const platform of PLATFORMS) {
    const paths = listBundledPaths(platform);
    if (!paths.includes("/src/App.tsx"))
      throw new Error(`the ${platform} source map does not list /src/App.tsx`);
    const toolingPaths = paths.filter((path) => /^\/(dev|test|bench)\/|\.test\.tsx?$/.test(path));
    if (toolingPaths.length > 0)
      throw new Error(`the ${platform} bundle holds ${toolingPaths.join(", ")}`);
    console.log(
      `The ${platform} bundle has ${paths.length} modules, none from dev/, test/ or bench/.`,
    );
  }
  return 0;
});
