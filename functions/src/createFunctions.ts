import { createAuthFunctions } from "./auth";
import { createChatsFunctions } from "./chats";
import { createGroupsFunctions } from "./groups";
import { createTranslationFunctions } from "./translation";
import { createMediaFunctions } from "./media";
import { createFeedFunctions } from "./feed";
import { createStoriesFunctions } from "./stories";
import { createPlansFunctions } from "./plans";
import { createTokensFunctions } from "./tokens";
import { createCallsFunctions } from "./calls";
import { createNotificationsFunctions } from "./notifications";
import { createAssistantFunctions } from "./assistant";
import { createFriendsFunctions } from "./friends";
import { createModerationFunctions } from "./moderation";
import { createDeletionFunctions } from "./deletion";
import type { FunctionServices } from "./FunctionServices";

/** Every Cloud Function of Quadside, keyed by its deployed name. */
export function createFunctions(services: FunctionServices) {
  return {
    ...createAuthFunctions(services),
    ...createChatsFunctions(),
    ...createGroupsFunctions(),
    ...createTranslationFunctions(services),
    ...createMediaFunctions(services),
    ...createFeedFunctions(services),
    ...createStoriesFunctions(),
    ...createPlansFunctions(),
    ...createTokensFunctions(),
    ...createCallsFunctions(services),
    ...createNotificationsFunctions(services),
    ...createAssistantFunctions(services),
    ...createFriendsFunctions(services),
    ...createModerationFunctions(services),
    ...createDeletionFunctions(services),
  };
}
