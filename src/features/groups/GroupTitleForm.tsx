import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { groupTitleSchema, MAX_GROUP_TITLE_LENGTH } from "@domain/groups/callables";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { FormField } from "@/components/ui/FormField";
import { Header } from "@/components/ui/Header";
import { OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createZodResolver } from "@/services/createZodResolver";
import { GroupFailureNotice } from "./GroupFailureNotice";

const formSchema = z.object({ title: groupTitleSchema });

interface GroupTitleFormProps<Result> {
  heading: string;
  initialTitle: string;
  submitLabel: string;
  saveTitle(title: string): Promise<Result>;
  /** Called once the screen may be left without a question. */
  onSaved(result: Result): void;
  isDisabled?: boolean;
  unreachableIds?: string[];
  /** Rendered below the field. */
  children?: ReactNode;
}

/** A screen that asks for a group's name. */
export function GroupTitleForm<Result>(props: GroupTitleFormProps<Result>) {
  const { t } = useTranslation("groups");
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: createZodResolver(formSchema),
    defaultValues: { title: props.initialTitle },
  });
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const save = useAction(async (title: string) =>
    setSaved({ result: await props.saveTitle(title) }),
  );
  const isDisabled = !isOnline || props.isDisabled;

  const handleSaved = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (saved) handleSaved(saved.result);
  }, [saved]);

  function submitForm(): void {
    if (!isDisabled) void handleSubmit(({ title }) => save.run(title))();
  }

  return (
    <ScrollScreen
      header={<Header title={props.heading} />}
      footer={
        <>
          <GroupFailureNotice reason={save.failureReason} unreachableIds={props.unreachableIds} />
          <Button
            label={props.submitLabel}
            isDisabled={isDisabled}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <OfflineNotice hasGutter={false} />
      <FormField
        control={control}
        name="title"
        label={t("name.label")}
        placeholder={t("name.placeholder")}
        hint={t("name.hint")}
        maxLength={MAX_GROUP_TITLE_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {props.children}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !saved} />
    </ScrollScreen>
  );
}
