import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { UserRow } from "@/components/people/UserRow";
import { Header } from "@/components/ui/Header";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import type { ScreenProps } from "@/navigation/routes";
import { getRemoteUser } from "@/services/session/sharedDocuments";
import { PreferencesGroup } from "./PreferencesGroup";
import { PrivacyGroup } from "./PrivacyGroup";
import { SignOutRow } from "./SignOutRow";
import { getUserSettings } from "./userSettings";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation(["settings", "common"]);
  const session = useSession();
  const account = useAccount();
  const { store, changeSettings, retryChange } = getUserSettings(session);
  const { settings, failedChange } = useStore(store);
  const remoteUser = getRemoteUser(session, session.userId);
  const { failureReason } = useRemoteValue(remoteUser);
  const change = useAction(changeSettings);

  const header = (
    <>
      <Header title={t("title")} />
      <OfflineNotice />
      <FailureNotice hasGutter reason={failureReason} onRetry={remoteUser.reload} />
      <FailureNotice hasGutter reason={change.failureReason} />
      {failedChange && (
        <Notice
          hasGutter
          variant="error"
          message={t("saveFailed")}
          action={{ label: t("common:actions.retry"), onPress: () => retryChange(failedChange.id) }}
        />
      )}
    </>
  );

  return (
    <ScrollScreen header={header}>
      <SuspensionNotice hasGutter={false} />
      {settings ? (
        <>
          <ListGroup>
            <UserRow
              userId={session.userId}
              caption={session.email}
              onPress={() => navigation.navigate("EditProfile")}
            />
          </ListGroup>
          <PrivacyGroup settings={settings} onChange={change.run} />
          <PreferencesGroup settings={settings} onChange={change.run} />
        </>
      ) : (
        <LoadingPlaceholder
          failureReason={failureReason}
          skeleton={
            <ListGroup>
              <RowsSkeleton />
            </ListGroup>
          }
        />
      )}
      <ListGroup caption={t("groups.account")}>
        <ListRow
          title={t("devices.title")}
          caption={account && t("devices.count", { count: account.activeDeviceIds.length })}
          icon="device"
          iconVariant="blue"
          onPress={() => navigation.navigate("LinkedDevices")}
        />
        <ListRow
          title={t("data.title")}
          caption={t("data.caption")}
          icon="data"
          iconVariant="blue"
          onPress={() => navigation.navigate("DataUse")}
        />
        {account?.role === "moderator" && (
          <ListRow
            title={t("moderationQueue")}
            icon="moderation"
            iconVariant="violet"
            onPress={() => navigation.navigate("ModerationQueue")}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          title={t("deletion.title")}
          icon="delete"
          isDestructive
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
