import { MAX_SOURCE_MEGABYTES, MAX_VIDEO_DURATION_SEC } from "@domain/media/limits";
import { i18n } from "@/locales/i18n";

/** The `featureTexts` for `describeFailure` after picking or uploading media. */
export function getMediaFailureTexts(): Record<string, string> {
  const t = i18n.getFixedT(null, "media", "failures");
  return {
    cameraDenied: t("cameraDenied"),
    videoTooLong: t("videoTooLong", { seconds: MAX_VIDEO_DURATION_SEC }),
    sourceTooLarge: t("sourceTooLarge", { megabytes: MAX_SOURCE_MEGABYTES }),
    tooManyItems: t("tooManyItems"),
    mediaUnreadable: t("mediaUnreadable"),
    uploadTooLarge: t("uploadTooLarge"),
    uploadQuotaReached: t("uploadQuotaReached"),
  };
}
