import { Button } from "@core/components/ui/Button";
import { useIsFocused } from "@react-navigation/native";
import { colors, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";
import { MessageRow } from "./MessageRow";

// A new message scrolls into view only if the user is at the end of the chat.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function PaginationStatus({ pagination }) {
  const { t } = useTranslation();
  if (pagination.isPending) {
    return <ActivityIndicator color={colors.accent} aria-label={t("common.loading")} style={styles.spinner} />;
  }
  return pagination.isError ? (
    <Button variant="link" icon="refresh" label={t("messages.loadOlder")} onPress={pagination.loadOlderPage} />
  ) : null;
}

/** The `rows` of buildMessageRows, from the bottom up. FlashList 2.0 has no inverted mode. */
export function MessageList({ ref, rows, getMedia, pagination, isRecording }) {
  const isFocused = useIsFocused();
  const [playingMessageId, setPlayingMessageId] = useState(null);
  if (playingMessageId && (isRecording || !isFocused)) {
    setPlayingMessageId(null);
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <MessageRow
          {...item}
          url={getMedia(item.message)?.url}
          previewUrl={getMedia(item.message)?.previewUrl}
          isPlaying={item.message.id === playingMessageId}
          onPlayingChange={setPlayingMessageId}
        />
      )}
      ListFooterComponent={<PaginationStatus pagination={pagination} />}
      onEndReached={() => !pagination.isError && pagination.loadOlderPage()}
      onEndReachedThreshold={0.2}
      initialNumToRender={20}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={isRecording && styles.inert}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // Playing a voice note would change the audio mode under the recorder.
  inert: { pointerEvents: "none" },
  spinner: { padding: spacing.lg },
});
