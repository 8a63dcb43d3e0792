import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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

interface VoiceTranscriptProps {
  media: MediaReference;
  colors: BubbleColors;
  /** The message's time and status, which end the last line. */
  meta: ReactNode;
}

/** The Translate action under a voice note, and then its transcript. */
export function VoiceTranscript({ media, colors, meta }: VoiceTranscriptProps) {
  const { t } = useTranslation(["attachments", "common"]);
  const { state, language, ...transcript } = useTranscript(media);

  function renderAction(icon: IconRole, label: string) {
    return (
      <Touchable hitSlop={spacing.sm} onPress={transcript.request}>
        <Caption icon={icon} text={label} color={colors.accent} isStrong />
      </Touchable>
    );
  }

  return (
    <View aria-live="polite" style={[styles.transcript, { borderTopColor: colors.divider }]}>
      {state.status === "failed" && (
        <Caption
          icon="error"
          text={describeTranslationFailure(state.reason)}
          color={colors.error}
        />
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
      <View style={styles.lastLine}>
        {state.status === "absent" && renderAction("translate", t("translation.translate"))}
        {state.status === "translating" && (
          <Caption icon="translate" text={t("translation.translating")} color={colors.caption} />
        )}
        {state.status === "failed" && renderAction("retry", t("common:actions.retry"))}
        <View style={styles.meta}>{meta}</View>
      </View>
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
  lastLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  meta: { flexGrow: 1 },
  caption: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
