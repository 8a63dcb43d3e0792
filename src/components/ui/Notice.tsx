import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useIsOnline";
import { describeFailure } from "@/locales/describeFailure";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CONTENT_TONES = { info: "onSurface", error: "error", inverse: "background" } as const;

interface NoticeProps {
  message: string;
  icon?: IconRole;
  variant?: keyof typeof CONTENT_TONES;
  action?: { label: string; onPress(): void };
  /** Adds side gutters, for a notice that is not inside padded content. */
  hasGutter?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, variant = "info", icon, action, hasGutter, style }: NoticeProps) {
  const styles = useStyles();
  const tone = CONTENT_TONES[variant];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, styles[variant], hasGutter && styles.gutter, style]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? (variant === "error" ? "error" : "info")} size="small" tone={tone} />
        <Text variant="bodySmall" tone={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone={variant === "info" ? "link" : tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface FailureNoticeProps {
  /** Renders nothing for null. */
  reason: string | null;
  featureTexts?: Record<string, string>;
  onRetry?(): void;
  hasGutter?: boolean;
}

export function FailureNotice({ reason, featureTexts, onRetry, hasGutter }: FailureNoticeProps) {
  const { t } = useTranslation();
  // A denial that can be retried, such as that of a list's query, refused nothing that the user did.
  const texts = { ...(onRetry && { forbidden: t("failures.unknown") }), ...featureTexts };
  const message = reason === null ? undefined : describeFailure(reason, texts);
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Notice
      variant="error"
      message={message}
      action={onRetry && { label: t("actions.retry"), onPress: onRetry }}
      hasGutter={hasGutter}
    />
  );
}

/** "You're offline", above cached content. Renders nothing while online. */
export function OfflineNotice({ hasGutter = true }: { hasGutter?: boolean }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice variant="inverse" icon="offline" message={t("offline")} hasGutter={hasGutter} />;
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  info: { backgroundColor: colors.surfaceVariant },
  error: { backgroundColor: colors.errorSurface },
  inverse: { backgroundColor: colors.onSurface },
  gutter: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  // An action that needs more than the remaining width moves to a line of its own.
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "62%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
}));
