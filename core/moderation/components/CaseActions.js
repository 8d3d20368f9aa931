import { BottomBar } from "@core/components/layout/BottomBar";
import { Button } from "@core/components/ui/Button";
import { CASE_TRANSITIONS } from "@pleins-phares/functions/domain/moderation";
import { spacing } from "@themes";
import { StyleSheet } from "react-native";
import { getDecisionKind } from "../format";
import { useConfirmedDecision } from "../useConfirmedDecision";
import { useReasonedDecision } from "../useReasonedDecision";

export function CaseActions({ moderationCase }) {
  const { id: caseId, target_type: targetType, status } = moderationCase;
  const command = { commandName: "decideCase", caseId };
  const dismissProps = useConfirmedDecision("dismiss", { ...command, action: "dismiss" });
  const hideProps = useReasonedDecision(getDecisionKind("hide", targetType), { ...command, action: "hide" });
  const restoreProps = useConfirmedDecision(getDecisionKind("restore", targetType), { ...command, action: "restore" });

  function isAllowed(action) {
    return CASE_TRANSITIONS[action].fromStatuses.includes(status);
  }

  return (
    <BottomBar>
      {isAllowed("dismiss") && <Button variant="secondary" style={styles.button} {...dismissProps} />}
      {isAllowed("hide") && <Button variant="danger" style={styles.button} {...hideProps} />}
      {isAllowed("restore") && <Button style={styles.button} {...restoreProps} />}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.md },
});
