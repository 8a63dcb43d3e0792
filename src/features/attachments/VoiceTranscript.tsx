import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { MediaReference } from "@domain/media/mediaReference";
import { Icon } from "@/components/ui/Icon";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/styles/metrics";
import type { BubbleColors } from "./bubbleColors";
import { ExplanationSheet } from "./ExplanationSheet";
import { describeSource, describeTranslationFailure } from "./transcriptTexts";
import { useTranscript } from "./useTranscript";

/** With larger text, the bubble's time needs a line of its own. */
const MAX_SHARED_LINE_FONT_SCALE = 1.1;

/** The Translate action under a voice note, and then its transcript. */
export function VoiceTranscript({
  media,
  colors,
}: {
  media: MediaReference;
  colors: BubbleColors;
}) {
  const { t } = useTranslation(["attachments", "common"]);
  const { state, language, ...transcript } = useTranscript(media);
  const sharesLineWithTime = useWindowDimensions().fontScale <= MAX_SHARED_LINE_FONT_SCALE;
  const lastLineStyle = [styles.lastLine, sharesLineWithTime && styles.sharedLine];

  function renderAction(icon: IconRole, label: string) {
    return (
      <Touchable hitSlop={spacing.sm} onPress={transcript.request} style={lastLineStyle}>
        <Caption icon={icon} text={label} color={colors.accent} isStrong />
      </Touchable>
    );
  }

  return (
    <View aria-live="polite" style={[styles.transcript, { borderTopColor: colors.divider }]}>
      {state.status === "absent" && renderAction("translate", t("translation.translate"))}
      {state.status === "translating" && (
        <View style={lastLineStyle}>
          <Caption icon="translate" text={t("translation.translating")} color={colors.caption} />
        </View>
      )}
      {state.status === "failed" && (
        <>
          <Caption
            icon="error"
            text={describeTranslationFailure(state.reason)}
            color={colors.error}
          />
          {renderAction("retry", t("common:actions.retry"))}
        </>
      )}
      {state.status === "ready" && (
        <>
          <Caption
            icon="translate"
            text={describeSource(state.translation, language)}
            color={colors.accent}
          />
          <Text color={colors.text}>{state.translation.text || t("translation.noSpeech")}</Text>
        </>
      )}
      <ExplanationSheet
        isOpen={transcript.isAskingConsent}
        onClose={transcript.closeConsent}
        icon="translate"
        title={t("translation.consent.title")}
        message={t("translation.consent.message")}
        confirmLabel={t("translation.consent.confirm")}
        onConfirm={transcript.acceptConsent}
      />
    </View>
  );
}

interface CaptionProps {
  icon: IconRole;
  text: string;
  color: string;
  isStrong?: boolean;
}

function Caption({ icon, text, color, isStrong }: CaptionProps) {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size="tiny" color={color} />
      <Text variant={isStrong ? "captionStrong" : "caption"} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { marginTop: spacing.xs, paddingTop: spacing.xxs, borderTopWidth: 1 },
  lastLine: { alignSelf: "flex-start" },
  sharedLine: { marginBottom: -spacing.lg },
  caption: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
