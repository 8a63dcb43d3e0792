import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_MEMBER_COUNT } from "@domain/chats/conversation";
import { PeopleSearchList } from "@/components/people/PeopleSearchList";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { KeyboardScreen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";

interface MemberPickerProps {
  title: string;
  /** The present members. They cannot be picked, and they count towards the limit. */
  memberIds: string[];
  excludedIds?: string[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** Pinned above the keyboard: the button that continues. */
  children: ReactNode;
}

/** A screen for choosing the people to put in a group. */
export function MemberPicker({
  title,
  memberIds,
  excludedIds = [],
  selectedIds,
  onChange,
  children,
}: MemberPickerProps) {
  const { t } = useTranslation("groups");
  const showToast = useToast();

  function toggleUser(userId: string): void {
    if (selectedIds.includes(userId)) {
      onChange(selectedIds.filter((id) => id !== userId));
    } else if (memberIds.length + selectedIds.length < MAX_MEMBER_COUNT) {
      onChange([...selectedIds, userId]);
    } else {
      showToast(t("failures.conversationFull", { maxCount: MAX_MEMBER_COUNT }));
    }
  }

  return (
    <KeyboardScreen>
      <Header title={title} />
      <SuspensionNotice />
      <PeopleSearchList
        selectedIds={selectedIds}
        excludedIds={[...memberIds, ...excludedIds]}
        onPressUser={toggleUser}
      >
        {selectedIds.length > 0 && (
          <ChipRow>
            {[...selectedIds].reverse().map((userId) => (
              <SelectedChip key={userId} userId={userId} onPress={() => toggleUser(userId)} />
            ))}
          </ChipRow>
        )}
      </PeopleSearchList>
      <View style={styles.footer}>{children}</View>
    </KeyboardScreen>
  );
}

function SelectedChip({ userId, onPress }: { userId: string; onPress(): void }) {
  return <Chip label={useDisplayName(userId)} icon="close" isSelected onPress={onPress} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
});
