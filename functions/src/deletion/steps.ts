import { purgeAssistantData } from "../assistant/purge";
import { purgeAuthData, withdrawAuthData } from "../auth/purge";
import { purgeCallsData } from "../calls/purge";
import { purgeChatsData } from "../chats/purge";
import { purgeFeedData, withdrawFeedData } from "../feed/purge";
import { purgeFriendsData, withdrawFriendsData } from "../friends/purge";
import type { FunctionServices } from "../FunctionServices";
import { purgeMediaData } from "../media/purge";
import { purgeNotificationsData, withdrawNotificationsData } from "../notifications/purge";
import { withdrawPlansData } from "../plans/purge";
import { purgeStoriesData } from "../stories/purge";
import { purgeTokensData, withdrawTokensData } from "../tokens/purge";

/** Every step is idempotent. */
type DeletionStep = (userId: string, services: FunctionServices) => Promise<void>;

/** What others must stop seeing at once, in order. */
export const WITHDRAWAL_STEPS: DeletionStep[] = [
  withdrawFeedData,
  withdrawPlansData,
  withdrawFriendsData,
  withdrawTokensData,
  withdrawNotificationsData,
  // Leaving every chat now takes the device keys out of them, and hands groups to another admin.
  purgeChatsData,
  withdrawAuthData,
];

/** Everything that is stored about a user, in order. `completedSteps` holds these names. */
export const PURGE_STEPS: Record<string, DeletionStep> = {
  feed: purgeFeedData,
  stories: purgeStoriesData,
  plans: withdrawPlansData,
  calls: purgeCallsData,
  chats: purgeChatsData,
  friends: purgeFriendsData,
  tokens: purgeTokensData,
  assistant: purgeAssistantData,
  notifications: purgeNotificationsData,
  media: purgeMediaData,
  auth: purgeAuthData,
};
