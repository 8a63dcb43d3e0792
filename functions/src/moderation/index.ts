import { createScheduledJob } from "../core/scheduledJobs";
import type { FunctionServices } from "../FunctionServices";
import { queueReport } from "./collectEvidence";
import { createResolveReports } from "./resolveReports";
import { restoreSuspendedAccounts } from "./suspensions";

export function createModerationFunctions(services: FunctionServices) {
  return {
    queueReport,
    resolveReports: createResolveReports(services),
    restoreAccounts: createScheduledJob("every 60 minutes", restoreSuspendedAccounts),
  };
}
