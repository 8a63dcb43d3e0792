import { StackActions, useNavigation } from "@react-navigation/native";
import { CATEGORIES_BY_TYPE, type NotificationTarget } from "@domain/notifications/notification";
import type { RootRoutes } from "@/navigation/routes";

/** `navigate` would give an open screen of the same name other params, and keep its draft. */
function createPushAction<Name extends keyof RootRoutes>(name: Name, params: RootRoutes[Name]) {
  return StackActions.push(name, params);
}

function createOpenAction({ type, targetId }: NotificationTarget) {
  switch (CATEGORIES_BY_TYPE[type]) {
    // A call that is still ringing appears above the conversation by itself.
    case "calls":
    case "messages":
      return createPushAction("Conversation", { conversationId: targetId });
    case "comments":
    case "likes":
      return createPushAction("PostDetail", { postId: targetId });
    case "plans":
      return createPushAction("PlanDetail", { planId: targetId });
    case "friends":
      return createPushAction("UserProfile", { userId: targetId });
  }
}

/** Returns the function that opens what a notification is about. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return (target) => navigation.dispatch(createOpenAction(target));
}
