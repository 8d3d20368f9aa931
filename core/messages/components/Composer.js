import { BottomBar } from "@core/components/layout/BottomBar";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { MAX_FONT_SCALE } from "@core/components/ui/Text";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { usePermission } from "@core/lib/usePermission";
import { useMediaPicker } from "@core/media/useMediaPicker";
import { MAX_MESSAGE_LENGTH } from "@pleins-phares/functions/domain/messages";
import { colors, fonts, radius, sizes, spacing } from "@themes";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { useDraft } from "../hooks";
import { useVoiceRecorder } from "../useVoiceRecorder";
import { RecordButton } from "./RecordButton";
import { RecordingStatus } from "./RecordingStatus";

const MAX_PHOTO_COUNT = 5;
// Four lines; a longer text scrolls inside the input.
const MAX_INPUT_HEIGHT = 108;

/** `onSend` receives the fields of a text, photo or voice message. */
export function Composer({ recipientId, onSend, onRecordingChange }) {
  const { t } = useTranslation();
  const { explainPermission } = useActionMenu();
  const { showPhotoMenu } = useMediaPicker();
  const microphone = usePermission("audio");
  const [draft, setDraft] = useDraft(recipientId);
  const { recording, startRecording, finishRecording, cancelRecording } = useVoiceRecorder(onSend);
  const [isHandsFree, setIsHandsFree] = useState(false);
  const text = draft.trim();
  const isRecording = recording !== null;
  const hasRecordButton = isRecording ? !isHandsFree : text === "" && !microphone.isDenied;

  useEffect(() => {
    onRecordingChange(isRecording);
    return () => onRecordingChange(false);
  }, [isRecording, onRecordingChange]);

  function sendText() {
    setDraft("");
    onSend({ kind: "text", text });
  }

  function pickPhotos() {
    showPhotoMenu({
      maxCount: MAX_PHOTO_COUNT,
      onFile: (file) => onSend({ kind: "photo", file, width: file.width, height: file.height }),
    });
  }

  // The system's prompt interrupts the gesture, so the first press only asks.
  async function requestRecording() {
    if (microphone.isGranted) {
      setIsHandsFree(false);
      startRecording();
    } else if (!(await microphone.requestPermission())) {
      explainPermission("microphone");
    }
  }

  return (
    <BottomBar>
      <View style={styles.fields}>
        <Row aria-hidden={isRecording}>
          <IconButton icon="image-outline" label={t("messages.sendPhoto")} onPress={pickPhotos} style={styles.photo} />
          <TextInput
            multiline
            aria-label={t("messages.placeholder")}
            placeholder={t("messages.placeholder")}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            selectionColor={colors.selection}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </Row>
        {isRecording && <RecordingStatus recording={recording} isHandsFree={isHandsFree} onCancel={cancelRecording} />}
      </View>
      {hasRecordButton ? (
        <RecordButton
          isRecording={isRecording}
          onStart={requestRecording}
          onFinish={finishRecording}
          onCancel={cancelRecording}
          onHandsFree={() => setIsHandsFree(true)}
        />
      ) : (
        <IconButton
          icon="arrow-up"
          color={colors.textOnAccent}
          label={t("messages.send")}
          disabled={!isRecording && text === ""}
          onPress={isRecording ? finishRecording : sendText}
          style={styles.send}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  photo: { alignSelf: "flex-end", height: sizes.field, marginLeft: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  send: { alignSelf: "flex-end", width: sizes.field, height: sizes.field, backgroundColor: colors.accent },
});
