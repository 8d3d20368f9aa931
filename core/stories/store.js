import { createStore } from "zustand";

/** What outlasts one story: the sound setting, and the unsent reply to each author. */
export function createViewerStore() {
  return createStore((setState) => ({
    isMuted: false,
    repliesByAuthorId: {},
    toggleSound: () => setState(({ isMuted }) => ({ isMuted: !isMuted })),
    setReply: (authorId, text) =>
      setState(({ repliesByAuthorId }) => ({ repliesByAuthorId: { ...repliesByAuthorId, [authorId]: text } })),
  }));
}
