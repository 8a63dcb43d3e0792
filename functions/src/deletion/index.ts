import { onDocumentCreated } from "firebase-functions/firestore";
import { createScheduledJob } from "../core/scheduledJobs";
import type { FunctionServices } from "../FunctionServices";
import { deleteAccount } from "./deleteAccount";
import { purgeDeletedAccounts } from "./purgeAccounts";
import { WITHDRAWAL_STEPS } from "./steps";

export function createDeletionFunctions(services: FunctionServices) {
  return {
    deleteAccount,
    // A trigger, because the deleted user's devices can no longer repeat a callable that failed.
    withdrawDeletedAccount: onDocumentCreated(
      { document: "accountDeletions/{userId}", retry: true, timeoutSeconds: 540 },
      async ({ params }) => {
        for (const runStep of WITHDRAWAL_STEPS) await runStep(params.userId, services);
      },
    ),
    purgeDeletedAccounts: createScheduledJob("every 60 minutes", (universityId, now) =>
      purgeDeletedAccounts(services, universityId, now),
    ),
  };
}
