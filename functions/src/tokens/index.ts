import { onDocumentCreated, onDocumentUpdated } from "firebase-functions/firestore";
import { parseDocument } from "@domain/documents";
import { postSchema } from "@domain/feed/post";
import { planSchema } from "@domain/plans/plan";
import { createDailyOpenAward, listPlanAwards } from "@domain/tokens/award";
import { claimDailyOpenContract } from "@domain/tokens/callables";
import { getUniversity } from "../core/accounts";
import { createAccountCallable } from "../core/callables";
import { awardTokens } from "./awardTokens";

const awardedPostSchema = postSchema.pick({
  id: true,
  authorId: true,
  universityId: true,
  createdAt: true,
});

export function createTokensFunctions() {
  return {
    claimDailyOpen: createAccountCallable(
      claimDailyOpenContract,
      async (_input, { account, now }) => {
        const university = await getUniversity(account.universityId);
        const award = createDailyOpenAward(account.id, now, university.timeZone);
        await awardTokens(university, award);
        return { dayKey: award.sourceId };
      },
      { allowsSuspended: true },
    ),
    awardPostTokens: onDocumentCreated(
      { document: "posts/{postId}", retry: true },
      async ({ data }) => {
        if (!data?.exists) return;
        const post = parseDocument(awardedPostSchema, data);
        await awardTokens(await getUniversity(post.universityId), {
          userId: post.authorId,
          reason: "post",
          sourceId: post.id,
          earnedAt: post.createdAt,
        });
      },
    ),
    // A plan has up to 2,000 attendees. They are awarded in turn because they share a ranking.
    awardPlanTokens: onDocumentUpdated(
      { document: "plans/{planId}", retry: true, timeoutSeconds: 540 },
      async ({ data }) => {
        if (!data || data.before.get("state") === "past") return;
        const plan = parseDocument(planSchema, data.after);
        // The write that marks a plan as past may also be an attendee leaving after its end.
        const { attendeeIds } = parseDocument(planSchema, data.before);
        const awards = listPlanAwards({ ...plan, attendeeIds });
        if (awards.length === 0) return;
        const university = await getUniversity(plan.universityId);
        for (const award of awards) await awardTokens(university, award);
      },
    ),
  };
}
