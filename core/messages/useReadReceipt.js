import { useIsOnline } from "@core/lib/network";
import { useSession } from "@core/lib/session";
import { useIsScreenActive } from "@core/lib/useIsScreenActive";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useUnreadCounts } from "./hooks";
import { markConversationRead } from "./service";

const MAX_RETRY_COUNT = 3;

/** Marks the conversation with `otherUserId` as read while it is on screen, again after each `newestMessageId`. */
export function useReadReceipt(otherUserId, newestMessageId) {
  const session = useSession();
  const hasUnreadMessages = useUnreadCounts()[otherUserId] > 0;
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const shouldMarkRead = hasUnreadMessages && isScreenActive && isOnline;
  // After the last retry the badge stays, and the next opening of the chat tries again.
  const { mutate: markRead } = useMutation({
    mutationFn: () => markConversationRead(session, otherUserId),
    retry: MAX_RETRY_COUNT,
  });

  useEffect(() => {
    if (shouldMarkRead && newestMessageId) {
      markRead();
    }
  }, [shouldMarkRead, newestMessageId, markRead]);
}
