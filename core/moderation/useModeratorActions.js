import { hasModeratorRole } from "@pleins-phares/functions/domain/moderation";
import { useIsModerator } from "./hooks";
import { useConfirmedDecision } from "./useConfirmedDecision";
import { useReasonedDecision } from "./useReasonedDecision";

/** Returns the menu actions that a moderator has on the profile of `user`; none for anyone else. */
export function useModeratorActions(user) {
  const isModerator = useIsModerator();
  const [kind, role] = hasModeratorRole(user) ? ["revoke_role", "user"] : ["grant_role", "moderator"];
  const roleAction = useConfirmedDecision(kind, { commandName: "setRole", otherUserId: user.id, role });
  const suspendAction = useReasonedDecision("suspend", { commandName: "suspendUser", otherUserId: user.id });
  return isModerator ? [roleAction, !user.is_suspended && { ...suspendAction, isDestructive: true }] : [];
}
