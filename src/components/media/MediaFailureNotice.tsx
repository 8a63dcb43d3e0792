import { describeFailure } from "@/locales/describeFailure";
import { FailureNotice } from "../ui/Notice";
import { PermissionNotice } from "../ui/PermissionNotice";
import { getMediaFailureTexts } from "./mediaFailureTexts";

interface MediaFailureNoticeProps {
  /** Renders nothing for null. */
  reason: string | null;
  hasGutter?: boolean;
}

/** Why picking or uploading failed. A refused camera permission links to the system settings. */
export function MediaFailureNotice({ reason, hasGutter }: MediaFailureNoticeProps) {
  const featureTexts = getMediaFailureTexts();
  if (reason !== "cameraDenied") {
    return <FailureNotice reason={reason} featureTexts={featureTexts} hasGutter={hasGutter} />;
  }
  return (
    <PermissionNotice
      icon="camera"
      message={describeFailure(reason, featureTexts)}
      hasGutter={hasGutter}
    />
  );
}
