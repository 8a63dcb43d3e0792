import type { University } from "@domain/accounts/university";
import { getDayKey } from "@domain/time";
import type { Identity } from "@/services/session/identity";
import { getQuotaReference } from "../../functions/src/assistant/quota";

export async function setQuestionCount(
  user: Identity,
  university: University,
  questionCount: number,
  time = Date.now(),
): Promise<void> {
  await getQuotaReference(user.userId).set({
    dayKey: getDayKey(time, university.timeZone),
    questionCount,
  });
}

export async function getQuestionCount(user: Identity): Promise<number> {
  return (await getQuotaReference(user.userId).get()).get("questionCount");
}
