import { useTranslation } from "react-i18next";
import { RemoteList } from "@/components/RemoteList";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/hooks/contexts";
import { formatDate } from "@/locales/formatTime";
import { getRemoteModerationActions } from "./moderationQueries";

const DECISION_ICONS = {
  dismiss: { icon: "check", iconVariant: "lime" },
  hide: { icon: "hide", iconVariant: "yellow" },
  suspendForWeek: { icon: "suspended", iconVariant: "pink" },
  suspendPermanently: { icon: "block", iconVariant: "danger" },
} as const;

/** Who decided what, newest first. */
export function DecisionHistory() {
  const { t } = useTranslation(["moderation", "common"]);
  return (
    <RemoteList
      source={getRemoteModerationActions(useSession())}
      toRows={(actions) => actions}
      keyExtractor={(action) => action.id}
      renderItem={({ item: action }) => (
        <ListRow
          {...DECISION_ICONS[action.decision]}
          title={t(`decisions.${action.decision}.done`)}
          caption={t("history.caption", {
            target: t(`targets.${action.targetType}`),
            author: action.authorName || t("common:deletedUser"),
            reason: t(`reasons.${action.reason}.title`),
            moderator: action.moderatorName,
            date: formatDate(action.createdAt, "dateAndTime"),
          })}
        />
      )}
      emptyState={
        <EmptyState
          icon="history"
          accent="blue"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
        />
      }
    />
  );
}
