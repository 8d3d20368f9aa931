import { usePermission } from "@core/lib/usePermission";
import { usePushPrompt } from "../usePushPrompt";
import { PushPermissionCard } from "./PushPermissionCard";

/** A PushPermissionCard among a screen's content, until the user dismisses it or answers the system's dialog. */
export function PushPrompt({ topic, style }) {
  const { isDenied } = usePermission("push");
  const { canPrompt, dismissPrompt } = usePushPrompt(topic);
  return canPrompt && !isDenied ? <PushPermissionCard topic={topic} onDismiss={dismissPrompt} style={style} /> : null;
}
