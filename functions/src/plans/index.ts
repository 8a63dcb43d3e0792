import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentWritten,
} from "firebase-functions/firestore";
import {
  cancelPlanContract,
  joinPlanContract,
  leavePlanContract,
  removeAttendeeContract,
} from "@domain/plans/callables";
import { MINUTE_MS } from "@domain/time";
import { createAccountCallable } from "../core/callables";
import { createScheduledJob } from "../core/scheduledJobs";
import { createFriendshipTrigger } from "../entries/friendshipTrigger";
import { cancelPlan, joinPlan, leavePlan, removeAttendee } from "./attendance";
import { dropExcludedAttendees } from "./audienceChanges";
import { endPlans } from "./endPlans";
import { handlePlanWrite } from "./handlePlanWrite";
import { planEntryKind, queryActivePlans } from "./planEntries";

/** Each join writes a message to the plan's chat. */
const JOIN_RATE_LIMIT = { maxCount: 20, windowMs: 10 * MINUTE_MS };

export function createPlansFunctions() {
  return {
    joinPlan: createAccountCallable(
      joinPlanContract,
      async ({ planId }, { account, now }) => {
        await joinPlan(planId, account, now);
        return null;
      },
      { rateLimit: JOIN_RATE_LIMIT },
    ),
    leavePlan: createAccountCallable(
      leavePlanContract,
      async ({ planId }, { account, now }) => {
        await leavePlan(planId, account.id, now);
        return null;
      },
      { allowsSuspended: true },
    ),
    removeAttendee: createAccountCallable(
      removeAttendeeContract,
      async ({ planId, userId }, { account, now }) => {
        await removeAttendee(planId, account.id, userId, now);
        return null;
      },
    ),
    cancelPlan: createAccountCallable(
      cancelPlanContract,
      async ({ planId }, { account, now }) => {
        await cancelPlan(planId, account.id, now);
        return null;
      },
      { allowsSuspended: true },
    ),
    syncPlan: onDocumentWritten(
      { document: "plans/{planId}", retry: true },
      ({ data }) => data && handlePlanWrite(data, Date.now()),
    ),
    syncFriendPlanEntries: createFriendshipTrigger(planEntryKind, (hostId) =>
      queryActivePlans(hostId).where("visibility", "==", "friends"),
    ),
    dropBlockedAttendees: onDocumentCreated(
      { document: "blocks/{blockId}", retry: true },
      ({ data }) =>
        data?.exists &&
        dropExcludedAttendees(data.get("blockerId"), data.get("blockedId"), Date.now()),
    ),
    dropUnfriendedAttendees: onDocumentDeleted(
      { document: "friendships/{pairId}", retry: true },
      ({ data }) =>
        data?.exists && dropExcludedAttendees(data.get("userA"), data.get("userB"), Date.now()),
    ),
    endPlans: createScheduledJob("every 5 minutes", endPlans),
  };
}
