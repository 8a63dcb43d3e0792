import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { countGraphemes } from "unicode-segmenter/grapheme";
import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_FACULTY_LENGTH,
  type Profile,
  type User,
} from "@domain/accounts/user";
import { MAX_HEADLINE_LENGTH } from "@domain/profile/profileForm";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { MediaFailureNotice } from "@/components/media/MediaFailureNotice";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { FormField } from "@/components/ui/FormField";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen, ScrollScreen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { radii, sizes } from "@/styles/metrics";
import { AvatarPicker } from "./AvatarPicker";
import { LinkFields } from "./LinkFields";
import { PictureEditor } from "./PictureEditor";
import { getCoverAccent } from "./ProfileCover";
import { useProfile } from "./useProfile";
import { useProfileForm } from "./useProfileForm";

const COVER_HEIGHT = 150;
const AVATAR_OVERLAP = 60;

export function EditProfileScreen() {
  const { t } = useTranslation("people");
  const { user, profile, failureReason, reload } = useProfile(useSession().userId);
  if (user && profile) return <ProfileForm user={user} profile={profile} />;
  return (
    <Screen>
      <Header title={t("edit.title")} />
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={reload} hasGutter />
      <LoadingPlaceholder
        failureReason={failureReason}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={COVER_HEIGHT} radius={radii.media} />
            <SkeletonBlock height={sizes.primaryButton} radius={radii.field} />
            <SkeletonBlock height={sizes.primaryButton} radius={radii.field} />
          </Skeleton>
        }
      />
    </Screen>
  );
}

function ProfileForm({ user, profile }: { user: User; profile: Profile }) {
  const { t } = useTranslation(["people", "common"]);
  const isSuspended = useIsSuspended();
  const { control, ...form } = useProfileForm(user, profile);
  const headline = useWatch({ control, name: "headline" });

  return (
    <ScrollScreen
      header={
        <>
          <Header title={t("edit.title")} />
          <OfflineNotice />
        </>
      }
      footer={
        <>
          <MediaFailureNotice reason={form.failureReason} />
          <Button
            label={t("common:actions.save")}
            isLoading={form.isSaving}
            isDisabled={isSuspended}
            onPress={form.submit}
          />
        </>
      }
    >
      <SuspensionNotice hasGutter={false} />
      <View>
        <PictureEditor
          kind="cover"
          draft={form.coverDraft}
          accent={getCoverAccent(user.id)}
          frameStyle={styles.cover}
        />
        <View style={styles.avatar}>
          <AvatarPicker draft={form.avatarDraft} />
        </View>
      </View>
      <FormField
        control={control}
        name="displayName"
        label={t("edit.name")}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        control={control}
        name="faculty"
        label={t("edit.faculty")}
        maxLength={MAX_FACULTY_LENGTH}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="headline"
        label={t("edit.headline")}
        maxLength={MAX_HEADLINE_LENGTH}
        hint={t("edit.headlineHint", {
          length: countGraphemes(headline.trim()),
          maxLength: MAX_HEADLINE_LENGTH,
        })}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <LinkFields control={control} />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, borderRadius: radii.media },
  avatar: { marginTop: -AVATAR_OVERLAP, pointerEvents: "box-none" },
});
