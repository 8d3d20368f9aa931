import { IconButton } from "@core/components/ui/IconButton";
import { useTranslation } from "react-i18next";
import { useViewerStore } from "../../hooks";

export function SoundButton() {
  const { t } = useTranslation();
  const { isMuted, toggleSound } = useViewerStore();
  return (
    <IconButton
      isFilled
      icon={isMuted ? "volume-mute" : "volume-high"}
      iconSize={20}
      label={t(isMuted ? "stories.viewer.unmute" : "stories.viewer.mute")}
      onPress={toggleSound}
    />
  );
}
