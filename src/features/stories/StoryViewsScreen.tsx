import { useTranslation } from "react-i18next";
import { MINUTE_MS } from "@domain/time";
import { UserRow } from "@/components/people/UserRow";
import { RemoteList } from "@/components/RemoteList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/hooks/contexts";
import { useNow } from "@/hooks/useNow";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { formatAge } from "@/locales/formatTime";
import type { ScreenProps } from "@/navigation/routes";
import { getStoryViews } from "./storyViews";

/** Who has seen one of the user's own stories. */
export function StoryViewsScreen({ route, navigation }: ScreenProps<"StoryViews">) {
  const { t } = useTranslation("stories");
  const source = getStoryViews(useSession(), route.params.storyId);
  const blockedUserIds = useBlockedUserIds();
  const now = useNow(MINUTE_MS);
  return (
    <Screen>
      <Header title={t("views.title")} />
      <RemoteList
        source={source}
        toRows={(views) => views.filter(({ userId }) => !blockedUserIds.has(userId))}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item: { userId, createdAt } }) => (
          <UserRow
            userId={userId}
            trailing={
              <Text variant="caption" tone="onSurfaceCaption">
                {formatAge(createdAt, now)}
              </Text>
            }
            onPress={() => navigation.navigate("UserProfile", { userId })}
          />
        )}
        emptyState={
          <EmptyState
            icon="views"
            accent="pink"
            title={t("views.emptyTitle")}
            message={t("views.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
