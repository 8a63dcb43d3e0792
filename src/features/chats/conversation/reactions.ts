import type { DisplayedMessage } from "../displayedMessages";

export interface Reaction {
  emoji: string;
  userIds: string[];
}

/** The reactions to each message id. A user's latest reaction replaces their earlier one. */
export function collectReactions(messages: DisplayedMessage[]): Map<string, Reaction[]> {
  const latestReactions = new Map<
    string,
    { targetId: string; userId: string; emoji: string | null }
  >();
  for (const { senderId: userId, content } of messages) {
    if (content.kind === "reaction") {
      latestReactions.set(`${content.targetId}/${userId}`, { ...content, userId });
    }
  }

  const reactionsByTarget = new Map<string, Reaction[]>();
  for (const { targetId, userId, emoji } of latestReactions.values()) {
    if (emoji === null) continue;
    const reactions = reactionsByTarget.get(targetId) ?? [];
    const reaction = reactions.find((candidate) => candidate.emoji === emoji);
    if (reaction) reaction.userIds.push(userId);
    else reactionsByTarget.set(targetId, [...reactions, { emoji, userIds: [userId] }]);
  }
  return reactionsByTarget;
}
