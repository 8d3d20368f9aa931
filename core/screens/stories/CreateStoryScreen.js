import { showToast } from "@core/lib/toast";
import { MediaChooser } from "@core/stories/components/editor/MediaChooser";
import { StoryEditor } from "@core/stories/components/editor/StoryEditor";
import { useStoryPicker } from "@core/stories/useStoryPicker";
import { useTranslation } from "react-i18next";

export default function CreateStoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { media, isPicking, pickActions } = useStoryPicker();

  function closeEditor() {
    showToast(t("stories.editor.published"));
    navigation.goBack();
  }

  if (!media) {
    return <MediaChooser pickActions={pickActions} isPicking={isPicking} />;
  }
  return <StoryEditor media={media} pickActions={pickActions} onPublished={closeEditor} />;
}
