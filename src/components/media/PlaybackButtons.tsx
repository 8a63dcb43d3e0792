import { useTranslation } from "react-i18next";
import type { ControlVariant } from "../ui/controlColors";
import { IconButton } from "../ui/IconButton";

interface PauseButtonProps {
  isPaused: boolean;
  onPausedChange(isPaused: boolean): void;
  variant?: ControlVariant;
}

export function PauseButton({ isPaused, onPausedChange, variant = "media" }: PauseButtonProps) {
  const { t } = useTranslation("media");
  return (
    <IconButton
      icon={isPaused ? "play" : "pause"}
      label={isPaused ? t("viewer.play") : t("viewer.pause")}
      variant={variant}
      onPress={() => onPausedChange(!isPaused)}
    />
  );
}

interface SoundButtonProps {
  isMuted: boolean;
  onMutedChange(isMuted: boolean): void;
  variant?: ControlVariant;
}

export function SoundButton({ isMuted, onMutedChange, variant = "media" }: SoundButtonProps) {
  const { t } = useTranslation("media");
  return (
    <IconButton
      icon={isMuted ? "soundOff" : "soundOn"}
      label={isMuted ? t("viewer.unmute") : t("viewer.mute")}
      variant={variant}
      onPress={() => onMutedChange(!isMuted)}
    />
  );
}
