import { onDocumentDeleted } from "firebase-functions/firestore";
import { parseDocument } from "@domain/documents";
import { evidenceSchema } from "@domain/moderation/evidence";
import { createScheduledJob } from "../core/scheduledJobs";
import type { FunctionServices } from "../FunctionServices";
import { removeMedia } from "../media/removeMedia";
import { queueReport } from "./collectEvidence";
import { createResolveReports } from "./resolveReports";
import { restoreSuspendedAccounts } from "./suspensions";

export function createModerationFunctions(services: FunctionServices) {
  return {
    queueReport,
    resolveReports: createResolveReports(services),
    restoreAccounts: createScheduledJob("every 60 minutes", restoreSuspendedAccounts),
    releaseHeldMedia: onDocumentDeleted(
      { document: "reportEvidence/{reportId}", retry: true },
      async ({ data }) => {
        if (!data?.exists) return;
        const { authorId, deletedMediaKeys } = parseDocument(evidenceSchema, data);
        await removeMedia(
          services,
          authorId,
          deletedMediaKeys.map((key) => ({ key })),
        );
      },
    ),
  };
}
