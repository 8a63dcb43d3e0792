import { useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccountContract } from "@domain/accounts/callables";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/Toast";
import { runOwnRevocation } from "@/features/auth/ownRevocation";
import { useSession, useSessionController } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useIsOnline";

const CONSEQUENCES = [
  { key: "devices", icon: "device" },
  { key: "content", icon: "hide" },
  { key: "messages", icon: "chats" },
  { key: "rest", icon: "delete" },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation("settings", { keyPrefix: "deletion" });
  const session = useSession();
  const controller = useSessionController();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const [typedWord, setTypedWord] = useState("");
  const word = t("confirmationWord");

  const deletion = useAction(async () => {
    await runOwnRevocation(session, () =>
      session.call(deleteAccountContract, { isConfirmed: true }),
    );
    await controller.endSession();
    showToast(t("done"));
  });

  const header = (
    <>
      <Header title={t("title")} />
      <OfflineNotice />
    </>
  );
  const footer = (
    <>
      <FailureNotice reason={deletion.failureReason} />
      <TextField
        label={t("confirmationLabel", { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        label={t("confirm")}
        variant="danger"
        isDisabled={!isOnline || typedWord.trim().toUpperCase() !== word}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Text tone="onSurfaceVariant">{t("introduction")}</Text>
      <ListGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`consequences.${key}.title`)}
            caption={t(`consequences.${key}.caption`)}
          />
        ))}
      </ListGroup>
      {isSuspended && <Notice icon="suspended" message={t("suspensionStays")} />}
    </ScrollScreen>
  );
}
