import { doc, serverTimestamp, Timestamp, updateDoc } from "firebase/firestore";
import { planDetailsSchema, type Plan, type PlanDetails } from "@domain/plans/plan";
import { createId } from "@/services/crypto/createId";
import { createDocumentOnce } from "@/services/firebase/createDocumentOnce";
import { PermanentFailure, type QueueItem } from "@/services/queue/queueTypes";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { insertOwnPlan } from "./planLists";

function toDetailFields(details: PlanDetails) {
  return {
    ...details,
    startsAt: Timestamp.fromMillis(details.startsAt),
    endsAt: Timestamp.fromMillis(details.endsAt),
  };
}

async function publishPlan(session: Session, { id, payload }: QueueItem<PlanDetails>) {
  const reference = doc(session.firestore, "plans", id);
  const initialFields: Omit<Plan, keyof PlanDetails | "id" | "createdAt"> = {
    hostId: session.userId,
    universityId: session.universityId,
    state: "open",
    attendeeIds: [],
    hidden: false,
  };
  const fields = { ...toDetailFields(payload), ...initialFields, createdAt: serverTimestamp() };
  try {
    if (await createDocumentOnce(reference, fields)) {
      insertOwnPlan(session, { ...payload, ...initialFields, id, createdAt: Date.now() });
    }
  } catch (error) {
    if (error instanceof PermanentFailure && payload.startsAt <= Date.now()) {
      throw new PermanentFailure("startPassed", `startsAt ${payload.startsAt} is in the past`);
    }
    throw error;
  }
}

/** New plans that the server has not accepted yet. A failed one stays as a draft. */
export const getPlanChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel<PlanDetails>({
    kind: "plan",
    payloadSchema: planDetailsSchema,
    send: (item) => publishPlan(session, item),
  }),
);

/** Resolves when the plan is queued. `draftId` names a failed draft that it replaces. */
export async function createPlan(session: Session, details: PlanDetails, draftId?: string) {
  const channel = getPlanChannel(session);
  await channel.enqueue({ id: createId(), orderKey: "plans", payload: details });
  if (draftId) await channel.remove(draftId);
}

export function updatePlan(session: Session, planId: string, details: PlanDetails): Promise<void> {
  return updateDoc(doc(session.firestore, "plans", planId), toDetailFields(details));
}
