import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTE_MS } from "@domain/time";
import { Text } from "@/components/ui/Text";
import { FieldMessage } from "@/components/ui/TextField";
import { useServices } from "@/hooks/contexts";
import { useNow } from "@/hooks/useNow";
import type { DateTimePickerProps } from "@/services/dateTimePicker/DateTimePickerProps";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { getPlanIssueTexts, type PlanFormState } from "./usePlanForm";

/** Moving the start moves the end with it, so that the duration stays. */
export function TimeFields({ control }: Pick<PlanFormState, "control">) {
  const { t } = useTranslation("plans");
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const start = useController({ control, name: "startsAt" });
  const end = useController({ control, name: "endsAt" });

  return (
    <View style={styles.card}>
      <TimeField
        label={t("form.startsAt")}
        value={start.field.value}
        minimumValue={now}
        issue={start.fieldState.error?.message}
        onChange={(startsAt) => {
          const durationMs = end.field.value - start.field.value;
          start.field.onChange(startsAt);
          end.field.onChange(startsAt + durationMs);
        }}
      />
      <TimeField
        label={t("form.endsAt")}
        value={end.field.value}
        minimumValue={start.field.value}
        issue={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </View>
  );
}

function TimeField({ issue, ...pickerProps }: DateTimePickerProps & { issue: string | undefined }) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text aria-hidden variant="label">
          {pickerProps.label}
        </Text>
        <DateTimePicker {...pickerProps} />
      </View>
      <FieldMessage error={issue && getPlanIssueTexts()[issue]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  field: { gap: spacing.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
}));
