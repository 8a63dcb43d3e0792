import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { ChatFilter } from "./chatRows";

const ILLUSTRATIONS = {
  all: { icon: "chats", accent: "pink" },
  unread: { icon: "delivered", accent: "lime" },
  groups: { icon: "group", accent: "violet" },
  plans: { icon: "plans", accent: "yellow" },
  search: { icon: "search", accent: "pink" },
} as const;

export function ChatsEmptyState({ cause }: { cause: ChatFilter | "search" }) {
  const { t } = useTranslation("chats");
  const navigation = useNavigation();
  const actions = {
    all: { label: t("empty.findClassmate"), onPress: () => navigation.navigate("NewChat") },
    search: { label: t("empty.findClassmate"), onPress: () => navigation.navigate("NewChat") },
    groups: { label: t("empty.startGroup"), onPress: () => navigation.navigate("NewGroup") },
    plans: {
      label: t("empty.browsePlans"),
      onPress: () => navigation.navigate("Tabs", { screen: "Plans" }),
    },
    unread: null,
  };
  const action = actions[cause];
  return (
    <EmptyState
      {...ILLUSTRATIONS[cause]}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
    >
      {action && <Button {...action} variant="inverse" size="small" />}
    </EmptyState>
  );
}
