import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  MAX_REPORT_NOTE_LENGTH,
  reportFormSchema,
  type ReportForm,
  type ReportTarget,
} from "@domain/moderation/report";
import { Button } from "@/components/ui/Button";
import { DiscardGuard } from "@/components/ui/DiscardGuard";
import { FormField } from "@/components/ui/FormField";
import { Header } from "@/components/ui/Header";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { FieldMessage } from "@/components/ui/TextField";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import type { RootRoutes, ScreenProps } from "@/navigation/routes";
import { createZodResolver } from "@/services/createZodResolver";
import { ReasonPicker } from "./ReasonPicker";
import { ReportReceipt } from "./ReportReceipt";
import { submitReport, type ReportOutcome } from "./submitReport";

function toReportTarget(params: RootRoutes["Report"]): ReportTarget {
  const { targetType, targetId } = params;
  if (targetType === "comment") return { targetType, targetId, parentId: params.postId };
  if (targetType === "message") return { targetType, targetId, parentId: params.conversationId };
  return { targetType, targetId, parentId: "" };
}

export function ReportScreen({ route }: ScreenProps<"Report">) {
  const { t } = useTranslation(["moderation", "common"]);
  const session = useSession();
  const target = toReportTarget(route.params);
  const [outcome, setOutcome] = useState<ReportOutcome | null>(null);
  const { control, handleSubmit, formState } = useForm<ReportForm>({
    resolver: createZodResolver(reportFormSchema),
    defaultValues: { note: "" },
  });
  const submit = useAction(async (form: ReportForm) => {
    setOutcome(await submitReport(session, target, form));
  });
  if (outcome) return <ReportReceipt outcome={outcome} target={target} />;

  return (
    <ScrollScreen
      header={
        <>
          <Header leading="close" title={t(`report.titles.${target.targetType}`)} />
          <OfflineNotice />
        </>
      }
      footer={
        <>
          {/* With large text the reasons can be scrolled out of view when Send is pressed. */}
          <FieldMessage error={formState.errors.reason && t("report.reasonRequired")} />
          <FailureNotice
            reason={submit.failureReason}
            featureTexts={{ forbidden: t("common:failures.notFound") }}
          />
          <Button
            label={t("report.submit")}
            isLoading={submit.isPending}
            onPress={() => void handleSubmit((form) => submit.run(form))()}
          />
        </>
      }
    >
      {target.targetType === "message" && (
        <Notice icon="key" message={t("report.messageDisclosure")} />
      )}
      <Text tone="onSurfaceVariant">{t("report.anonymous")}</Text>
      <ReasonPicker control={control} />
      <FormField
        control={control}
        name="note"
        label={t("report.note")}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <DiscardGuard hasUnsavedInput={formState.dirtyFields.note === true} />
    </ScrollScreen>
  );
}
