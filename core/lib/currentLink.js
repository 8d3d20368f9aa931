import { create } from "zustand";

/** Holds the link path of the visible screen, such as "chats/abc", or null when that screen has none. */
export const useCurrentLinkStore = create(() => ({ path: null }));
