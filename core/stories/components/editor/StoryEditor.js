import { TextField } from "@core/components/form/TextField";
import { Screen } from "@core/components/layout/Screen";
import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { ProgressBar } from "@core/components/ui/ProgressBar";
import { Row } from "@core/components/ui/Row";
import { useIsScreenActive } from "@core/lib/useIsScreenActive";
import { MAX_CAPTION_LENGTH } from "@pleins-phares/functions/domain/stories";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { useStoryForm } from "../../useStoryForm";
import { CanvasBottomBar } from "../CanvasBars";
import { StoryCanvas } from "../StoryCanvas";
import { StoryLink } from "../StoryLink";
import { StoryVideo } from "../StoryVideo";
import { AudienceButton } from "./AudienceButton";
import { EditorToolbar } from "./EditorToolbar";
import { LinkSheet } from "./LinkSheet";
import { OverlaySheet } from "./OverlaySheet";

/** Shows the picked `media` as viewers will see it, under the controls that complete and publish the story. */
export function StoryEditor({ media, pickActions, onPublished }) {
  const { t } = useTranslation();
  const isScreenActive = useIsScreenActive();
  const { form, uploadProgress, hasFailed, isSubmitting, onSubmit } = useStoryForm(media, onPublished);
  const draft = useWatch({ control: form.control });
  const [openSheet, setOpenSheet] = useState(null);
  const isVideo = media.poster !== null;
  const imageUrl = (media.poster ?? media.file).uri;

  function moveOverlay({ x, y }) {
    form.setValue("overlay.x", x);
    form.setValue("overlay.y", y);
  }

  function setLink({ gatheringId = null, vehicleId = null }) {
    form.setValue("linked_gathering_id", gatheringId);
    form.setValue("linked_vehicle_id", vehicleId);
    setOpenSheet(null);
  }

  return (
    <Screen isFullBleed>
      <StoryCanvas
        thumbnailUrl={imageUrl}
        imageUrl={imageUrl}
        imageProps={{ label: t("stories.editor.preview") }}
        overlay={draft.overlay}
        onOverlayMove={isSubmitting ? undefined : moveOverlay}
        onOverlayPress={() => setOpenSheet("overlay")}
      >
        {isVideo && <StoryVideo key={media.file.uri} isLooping url={media.file.uri} isPaused={!isScreenActive} />}
        <Pressable aria-hidden tabIndex={-1} onPress={() => Keyboard.dismiss()} style={StyleSheet.absoluteFill} />
      </StoryCanvas>
      <EditorToolbar disabled={isSubmitting} pickActions={pickActions} onOpenSheet={setOpenSheet} />
      <CanvasBottomBar>
        <StoryLink
          gatheringId={draft.linked_gathering_id}
          vehicleId={draft.linked_vehicle_id}
          trailing={
            <IconButton
              icon="close"
              iconSize={20}
              label={t("stories.link.remove")}
              disabled={isSubmitting}
              onPress={() => setLink({})}
            />
          }
        />
        <TextField
          control={form.control}
          name="caption"
          label={t("stories.editor.caption")}
          placeholder={t("stories.editor.captionPlaceholder")}
          maxLength={MAX_CAPTION_LENGTH}
          readOnly={isSubmitting}
          enterKeyHint="done"
        />
        {isSubmitting && <ProgressBar progress={uploadProgress} label={t("media.uploading")} />}
        <Row>
          <AudienceButton
            audience={draft.audience}
            disabled={isSubmitting}
            onChange={(audience) => form.setValue("audience", audience)}
          />
          <Button
            label={t(hasFailed ? "common.retry" : "common.publish")}
            icon={hasFailed ? "refresh" : "paper-plane"}
            isLoading={isSubmitting}
            onPress={onSubmit}
            style={styles.submit}
          />
        </Row>
      </CanvasBottomBar>
      {openSheet === "overlay" && (
        <OverlaySheet form={form} overlay={draft.overlay} onMove={moveOverlay} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === "link" && <LinkSheet onSelect={setLink} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
