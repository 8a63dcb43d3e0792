import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { countReasons, listDistinctPreviews, type ReportGroup } from "@domain/moderation/evidence";
import { UserAvatar } from "@/components/people/UserAvatar";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { formatAge } from "@/locales/formatTime";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { DecisionButtons } from "./DecisionButtons";
import { EvidencePreview } from "./EvidencePreview";

/** One reported target, with what its reporters said. It never shows who they are. */
export function ReportCard({ reports, now }: { reports: ReportGroup; now: number }) {
  const { t } = useTranslation(["moderation", "common"]);
  const styles = useStyles();
  const [firstReport] = reports;
  const { authorId, authorName, authorHandle, targetType, createdAt } = firstReport;
  const details = [t(`targets.${targetType}`), authorHandle && `@${authorHandle}`];

  return (
    <View style={styles.card}>
      <View style={styles.author}>
        <UserAvatar userId={authorId} />
        <View style={styles.names}>
          <Text role="heading" variant="bodyStrong">
            {authorName || t("common:deletedUser")}
          </Text>
          <Text variant="caption" tone="onSurfaceCaption">
            {[...details, formatAge(createdAt, now)].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      <View style={styles.tags}>
        {countReasons(reports).map(({ reason, count }) => (
          <Tag
            key={reason}
            icon="report"
            variant="pink"
            label={t(`reasons.${reason}.title`) + (count > 1 ? ` × ${count}` : "")}
          />
        ))}
        {reports.some((report) => report.didHidePost) && (
          <Tag icon="hide" variant="yellow" label={t("queue.autoHidden")} />
        )}
      </View>
      {listDistinctPreviews(reports).map((preview, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="captionStrong" tone="onSurfaceCaption">
              {t("queue.laterVersion")}
            </Text>
          )}
          <EvidencePreview preview={preview} />
        </Fragment>
      ))}
      {reports
        .filter(({ note }) => note !== "")
        .map(({ id, note }) => (
          <Text key={id} variant="bodySmall" tone="onSurfaceVariant">
            {t("queue.note", { note })}
          </Text>
        ))}
      <DecisionButtons key={firstReport.targetKey} report={firstReport} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
  },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
