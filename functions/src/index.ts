import { onInit } from "firebase-functions/core";
import { setGlobalOptions } from "firebase-functions/options";
import { defineJsonSecret } from "firebase-functions/params";
import { parseFunctionsConfig } from "./config";
import { createFunctions } from "./createFunctions";
import type { FunctionServices } from "./FunctionServices";
import { createReleaseServices } from "./releaseServices";

// One secret holds them all, because a deployment fails on a declared secret that has no value,
// and most of these are optional.
const secrets = defineJsonSecret<Record<string, string>>("QUADSIDE_SECRETS");
setGlobalOptions({ secrets: [secrets] });

// Empty while a deployment lists the Functions. onInit fills it before any handler runs.
const services = {} as FunctionServices;
onInit(() => {
  const config = parseFunctionsConfig({ ...process.env, ...secrets.value() });
  Object.assign(services, createReleaseServices(config));
});

export = createFunctions(services);
