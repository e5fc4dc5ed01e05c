import { execFileSync } from "node:child_process";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const BACKEND_DIRECTORY = join(import.meta.dirname, "../../..");
const BUILD_INPUTS = [
  "package.json",
  "package-lock.json",
  "tsconfig.json",
  "tsconfig.build.json",
  "src",
  "migrations",
];

/** Runs the steps of deploy/Dockerfile in a temporary directory, outside the repository. */
export default async function buildProduction(project) {
  const buildDirectory = await mkdtemp(join(tmpdir(), "sanaga-build-"));
  for (const name of BUILD_INPUTS)
    await cp(join(BACKEND_DIRECTORY, name), join(buildDirectory, name), { recursive: true });
  for (const npmArguments of [["ci"], ["run", "build"], ["prune", "--omit=dev"]]) {
    execFileSync("npm", npmArguments, { cwd: buildDirectory, stdio: "inherit" });
  }
  project.provide("buildDirectory", buildDirectory);
  return () => rm(buildDirectory, { recursive: true });
}
