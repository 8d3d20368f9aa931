import { isTransientError } from "@core/lib/errors";
import { showErrorToast } from "@core/lib/toast";
import { findLinkedType, REACTIONS } from "@pleins-phares/functions/domain/reactions";
import { onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { applyReactionToCache, invalidateReaction, sendReaction } from "./service";

const RETRY_DELAY_MS = 10_000;

function isLike(request) {
  return REACTIONS[request.type].isLike;
}

function isSameReaction(first, second) {
  return first.type === second.type && first.targetId === second.targetId;
}

/** Returns the latest of `requests` that sets a reaction, directly or through its linked type. */
export function findPendingRequest(requests, { type, targetId }) {
  return requests.findLast(
    (request) => request.targetId === targetId && [request.type, findLinkedType(request)].includes(type),
  );
}

/**
 * The account's unconfirmed reactions, `{ type, targetId, isActive, expectedCounts? }`, sent one at a time, in order.
 * Likes stay queued across failures and restarts; any other reaction is dropped on its first failure.
 */
export function createReactionQueue(session) {
  let isSending = false;
  let retryTimer;

  const store = createStore(
    persist(() => ({ requests: [], enqueueRequest }), {
      name: "reactionQueue",
      storage: createJSONStorage(() => session.storage),
      partialize: ({ requests }) => ({ requests: requests.filter(isLike) }),
      onRehydrateStorage: () => sendRequests,
    }),
  );

  function getRequests() {
    return store.getState().requests;
  }

  function keepRequests(predicate) {
    store.setState({ requests: getRequests().filter(predicate) });
  }

  function enqueueRequest(request) {
    store.setState({ requests: [...getRequests().filter((queued) => !isSameReaction(queued, request)), request] });
    sendRequests();
  }

  function scheduleRetry(error) {
    const droppedRequests = getRequests().filter((request) => !isLike(request));
    if (droppedRequests.length > 0) {
      keepRequests(isLike);
      droppedRequests.forEach((request) => invalidateReaction(session, request));
      showErrorToast(error);
    }
    retryTimer = setTimeout(sendRequests, RETRY_DELAY_MS);
  }

  async function sendRequests() {
    const [request] = getRequests();
    if (!request || isSending || session.signal.aborted) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    try {
      await applyReactionToCache(session, request, await sendReaction(session, request));
    } catch (error) {
      if (session.signal.aborted) {
        return;
      }
      if (isTransientError(error)) {
        scheduleRetry(error);
        return;
      }
      showErrorToast(error);
    } finally {
      isSending = false;
    }
    keepRequests((queued) => queued !== request);
    sendRequests();
  }

  const unsubscribe = onlineManager.subscribe(sendRequests);
  session.signal.addEventListener("abort", () => {
    unsubscribe();
    clearTimeout(retryTimer);
  });
  return store;
}
