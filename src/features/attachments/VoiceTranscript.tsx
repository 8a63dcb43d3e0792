import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Language } from "@domain/accounts/user";
import type { MediaReference } from "@domain/media/mediaReference";
import { MAX_TRANSLATIONS_PER_DAY, type Translation } from "@domain/translation/callables";
import { Icon } from "@/components/ui/Icon";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { i18n } from "@/locales/i18n";
import { spacing } from "@/styles/metrics";
import type { BubbleColors } from "./bubbleColors";
import { ExplanationSheet } from "./ExplanationSheet";
import { useTranscript } from "./useTranscript";

function describeSource({ sourceLanguage }: Translation, language: Language): string {
  const t = i18n.getFixedT(null, "attachments", "translation");
  if (sourceLanguage === language) return t("transcript");
  // Hermes has no Intl.DisplayNames, so the locale files word the common languages.
  const headings: Record<string, string> = t("translatedFrom", { returnObjects: true });
  return headings[sourceLanguage ?? ""] ?? t("translated");
}

function describeFinalFailure(reason: string): string | undefined {
  const t = i18n.getFixedT(null, "attachments", "translation");
  if (reason === "translationLimit") return t("limitReached", { limit: MAX_TRANSLATIONS_PER_DAY });
  return reason === "audioTooLarge" ? t("tooLarge") : undefined;
}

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

  return (
    <View aria-live="polite" style={[styles.transcript, { borderTopColor: colors.divider }]}>
      {state.status === "translating" && (
        <Caption icon="translate" text={t("translation.translating")} color={colors.caption} />
      )}
      {state.status === "failed" && (
        <Caption
          icon="error"
          text={describeFinalFailure(state.reason) ?? t("translation.unavailable")}
          color={colors.error}
        />
      )}
      {state.status === "ready" ? (
        <>
          <Caption
            icon="translate"
            text={describeSource(state.translation, language)}
            color={colors.accent}
          />
          <Text color={colors.text}>{state.translation.text || t("translation.noSpeech")}</Text>
        </>
      ) : (
        state.status !== "translating" && (
          <Touchable hitSlop={spacing.sm} onPress={transcript.request} style={styles.action}>
            <Caption
              icon={state.status === "failed" ? "retry" : "translate"}
              text={t(state.status === "failed" ? "common:actions.retry" : "translation.translate")}
              color={colors.accent}
              isStrong
            />
          </Touchable>
        )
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
  action: { alignSelf: "flex-start" },
  caption: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
