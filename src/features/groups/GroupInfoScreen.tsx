import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Conversation } from "@domain/chats/conversation";
import { UserRow } from "@/components/people/UserRow";
import { useBottomInset } from "@/components/ui/Screen";
import { Tag } from "@/components/ui/Tag";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/routes";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { GroupInfoFooter } from "./GroupInfoFooter";
import { GroupInfoHeader } from "./GroupInfoHeader";
import { MemberMenu } from "./MemberMenu";
import { MemberScreen } from "./MemberScreen";

export function GroupInfoScreen({ route }: ScreenProps<"GroupInfo">) {
  const { t } = useTranslation("groups");
  return (
    <MemberScreen title={t("info.title")} conversationId={route.params.conversationId}>
      {(group) => <GroupInfo group={group} />}
    </MemberScreen>
  );
}

function GroupInfo({ group }: { group: Conversation }) {
  const { t } = useTranslation(["groups", "common"]);
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { userId: ownId } = useSession();
  const isSuspended = useIsSuspended();
  const [menu, setMenu] = useState<{ userId: string; isOpen: boolean } | null>(null);
  const canManage = group.type === "group" && group.adminIds.includes(ownId) && !isSuspended;
  const memberIds = [...new Set([ownId, ...group.adminIds, ...group.memberIds])];
  const adminTag =
    group.type === "plan" ? (
      <Tag label={t("host")} variant="yellow" />
    ) : (
      <Tag label={t("admin")} variant="lime" />
    );

  return (
    <>
      <FlashList
        data={memberIds}
        keyExtractor={(userId) => userId}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
        ListHeaderComponent={<GroupInfoHeader group={group} canManage={canManage} />}
        ListFooterComponent={<GroupInfoFooter group={group} />}
        renderItem={({ item: userId, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === memberIds.length - 1 && styles.lastRow,
            ]}
          >
            <UserRow
              userId={userId}
              caption={userId === ownId ? t("common:you") : undefined}
              trailing={group.adminIds.includes(userId) ? adminTag : undefined}
              onPress={userId === ownId ? undefined : () => setMenu({ userId, isOpen: true })}
            />
          </View>
        )}
      />
      {menu && (
        <MemberMenu
          {...menu}
          group={group}
          canManage={canManage}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.row,
    borderBottomRightRadius: radii.row,
  },
}));
