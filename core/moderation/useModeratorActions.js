import { hasModeratorRole } from "@pleins-phares/functions/domain/moderation";
import { buildRoleChange, buildSuspension } from "./decisions";
import { useIsModerator } from "./hooks";
import { useConfirmedDecision } from "./useConfirmedDecision";
import { useReasonedDecision } from "./useReasonedDecision";

/** Returns the menu actions that a moderator has on the profile of `user`; none for anyone else. */
export function useModeratorActions(user) {
  const isModerator = useIsModerator();
  const roleAction = useConfirmedDecision(buildRoleChange(user.id, hasModeratorRole(user) ? "user" : "moderator"));
  const suspendAction = useReasonedDecision(buildSuspension(user.id));
  return isModerator ? [roleAction, !user.is_suspended && { ...suspendAction, isDestructive: true }] : [];
}
