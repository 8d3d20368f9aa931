import { hasModeratorRole } from "@pleins-phares/functions/domain/moderation";
import { buildCertificationRevocation, buildRoleChange, buildSuspension } from "./decisions";
import { useIsModerator } from "./hooks";
import { useConfirmedDecision } from "./useConfirmedDecision";
import { useReasonedDecision } from "./useReasonedDecision";

/** Returns the menu actions that a moderator has on the profile of `user`; none for anyone else. */
export function useModeratorActions(user) {
  const isModerator = useIsModerator();
  const roleAction = useConfirmedDecision(buildRoleChange(user.id, hasModeratorRole(user) ? "user" : "moderator"));
  const suspendAction = useReasonedDecision(buildSuspension(user.id));
  const revokeAction = useReasonedDecision(buildCertificationRevocation(user.id));
  if (!isModerator) {
    return [];
  }
  return [
    roleAction,
    user.certified && { ...revokeAction, isDestructive: true },
    !user.is_suspended && { ...suspendAction, isDestructive: true },
  ];
}
