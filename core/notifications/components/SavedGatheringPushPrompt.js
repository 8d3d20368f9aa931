import { useReaction } from "@core/reactions/hooks";
import { PushPrompt } from "./PushPrompt";

export function SavedGatheringPushPrompt({ gathering }) {
  const { isActive: isSaved } = useReaction("gathering_save", gathering);
  return isSaved ? <PushPrompt topic="gatherings" /> : null;
}
