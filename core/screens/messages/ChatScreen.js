import { Screen } from "@core/components/layout/Screen";
import { useSession } from "@core/lib/session";
import { ChatFallback } from "@core/messages/components/ChatFallback";
import { ChatHeader } from "@core/messages/components/ChatHeader";
import { Composer } from "@core/messages/components/Composer";
import { ConnectionStatus } from "@core/messages/components/ConnectionStatus";
import { MessageList } from "@core/messages/components/MessageList";
import { PinnedListing } from "@core/messages/components/PinnedListing";
import { RefusalBar } from "@core/messages/components/RefusalBar";
import { useOutboxActions } from "@core/messages/hooks";
import { buildMessageRows } from "@core/messages/messageRows";
import { useConversation } from "@core/messages/useConversation";
import { useMessages } from "@core/messages/useMessages";
import { useReadReceipt } from "@core/messages/useReadReceipt";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export default function ChatScreen({ route }) {
  const { userId: otherUserId, listingId } = route.params;
  const { userId } = useSession();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [isRecording, setIsRecording] = useState(false);
  const { conversation, participant, listing, refusal } = useConversation(otherUserId, listingId);
  const { query, messages, getMedia, pagination } = useMessages(otherUserId);
  const { sendMessage } = useOutboxActions();
  const rows = buildMessageRows(messages, { userId, otherReadAt: conversation?.read_times[otherUserId] });
  const isBlocked = refusal === "blocked";
  useReadReceipt(otherUserId, query.data?.items[0]?.id);

  function sendContent(content) {
    sendMessage({ ...content, recipientId: otherUserId, listingId });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen isFullBleed>
      {/* The keyboard covers the home indicator, so the composer's bottom inset goes under it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <ChatHeader participant={participant} isBlocked={isBlocked} />
        <View style={styles.fill}>
          {listing && !isBlocked && <PinnedListing listing={listing} />}
          <ConnectionStatus query={query} />
          {rows.length > 0 ? (
            <MessageList
              ref={listRef}
              rows={rows}
              getMedia={getMedia}
              pagination={pagination}
              isRecording={isRecording}
            />
          ) : (
            <ChatFallback
              query={query}
              canWrite={!refusal}
              onAskAvailability={listing && ((text) => sendContent({ kind: "text", text }))}
            />
          )}
        </View>
        {refusal ? (
          <RefusalBar refusal={refusal} participant={participant} />
        ) : (
          <Composer recipientId={otherUserId} onSend={sendContent} onRecordingChange={setIsRecording} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
});
