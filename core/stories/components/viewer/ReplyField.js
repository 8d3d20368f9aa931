import { IconButton } from "@core/components/ui/IconButton";
import { Input } from "@core/components/ui/Input";
import { useSession } from "@core/lib/session";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { colors, radius, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useViewerStore } from "../../hooks";
import { sendStoryReply } from "../../service";

const MAX_REPLY_LENGTH = 500;

/** Sends a private message to the author of a story. The text stays until it has been sent. */
export function ReplyField({ authorId, onFocusChange }) {
  const { t } = useTranslation();
  const session = useSession();
  const { repliesByAuthorId, setReply } = useViewerStore();
  const [messageId, setMessageId] = useState(session.database.generateId);
  const reply = repliesByAuthorId[authorId] ?? "";
  const text = reply.trim();

  // After a lost response, the server would ignore an edited text under the same id.
  function changeReply(value) {
    setReply(authorId, value);
    setMessageId(session.database.generateId());
  }

  const { runAction: sendReply, isPending } = useAction(async () => {
    await sendStoryReply(session, { messageId, authorId, text: t("stories.reply.message", { text }) });
    changeReply("");
    Keyboard.dismiss();
    showToast(t("stories.reply.sent"));
  });

  return (
    <Input
      label={t("stories.reply.label")}
      placeholder={t("stories.reply.placeholder")}
      value={reply}
      maxLength={MAX_REPLY_LENGTH}
      enterKeyHint="send"
      submitBehavior="submit"
      onChangeText={changeReply}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      onSubmitEditing={() => text !== "" && !isPending && sendReply()}
      trailing={
        text !== "" && (
          <IconButton
            icon="send"
            iconSize={20}
            color={colors.accent}
            label={t("stories.reply.send")}
            disabled={isPending}
            onPress={() => sendReply()}
            style={styles.send}
          />
        )
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderColor: colors.textSecondary,
    borderRadius: radius.full,
    backgroundColor: colors.backgroundTransparent,
  },
  send: { marginRight: -spacing.md },
});
