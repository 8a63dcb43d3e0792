import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListRow } from "@/components/ui/ListRow";
import { useSignOut } from "@/features/auth/useSignOut";
import { useSession } from "@/hooks/contexts";
import { useTheme } from "@/styles/theme";

export function SignOutRow() {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const session = useSession();
  const signOut = useSignOut();
  const [warning, setWarning] = useState<string | null>(null);

  function showWarning() {
    const count = session.writeQueue.countItems();
    const paragraphs = [
      t("signOut.warning"),
      count > 0 && t("signOut.unsentItems", { count }),
      !session.network.getState().isOnline && t("signOut.offline"),
    ];
    setWarning(paragraphs.filter(Boolean).join("\n\n"));
  }

  return (
    <>
      <ListRow
        title={t("signOut.action")}
        icon="signOut"
        isDestructive
        trailing={signOut.isPending ? <ActivityIndicator size={18} color={colors.error} /> : null}
        onPress={showWarning}
      />
      <ConfirmDialog
        isOpen={warning !== null}
        title={t("signOut.title")}
        message={warning ?? ""}
        confirmLabel={t("signOut.confirm")}
        onConfirm={signOut.run}
        onClose={() => setWarning(null)}
      />
    </>
  );
}
