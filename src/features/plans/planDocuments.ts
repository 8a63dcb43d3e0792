import { planSchema } from "@domain/plans/plan";
import { defineRemoteDocuments } from "@/services/session/remoteValue";

export const getRemotePlan = defineRemoteDocuments("plans", planSchema);
