import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Profile, User } from "@domain/accounts/user";
import { profileFormSchema, type ProfileFormOutput } from "@domain/profile/profileForm";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { createZodResolver } from "@/services/createZodResolver";
import { saveProfile } from "./saveProfile";
import { usePictureDraft } from "./usePictureDraft";

/** The state of Edit profile. A successful save closes the screen; a failed one keeps every change. */
export function useProfileForm(user: User, { faculty, headline, links, cover }: Profile) {
  const { t } = useTranslation("people");
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const avatarDraft = usePictureDraft(user.avatar);
  const coverDraft = usePictureDraft(cover);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: createZodResolver(profileFormSchema),
    mode: "onTouched",
    defaultValues: {
      displayName: user.displayName,
      faculty,
      headline,
      links: links.map((url) => ({ url })),
    },
  });

  const save = useAction(async (values: ProfileFormOutput) => {
    const drafts = [avatarDraft, coverDraft];
    try {
      const [newAvatar, newCover] = await Promise.all(
        drafts.map((draft) => (draft.isChanged ? draft.upload() : undefined)),
      );
      await saveProfile(session, { ...values, avatar: newAvatar, cover: newCover });
    } catch (error) {
      drafts.forEach((draft) => draft.markSaveFailed());
      throw error;
    }
    showToast(t("edit.saved"));
    setIsSaved(true);
  });

  // Leaves after the render that has lifted the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    control,
    avatarDraft,
    coverDraft,
    hasUnsavedInput:
      (formState.isDirty || avatarDraft.isChanged || coverDraft.isChanged) && !isSaved,
    isSaving: save.isPending,
    failureReason: save.failureReason,
    submit: () => void handleSubmit((values) => save.run(values))(),
  };
}
