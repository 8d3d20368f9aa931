import { BottomBar } from "@core/components/layout/BottomBar";
import { Button } from "@core/components/ui/Button";
import { CASE_TRANSITIONS } from "@pleins-phares/functions/domain/moderation";
import { spacing } from "@themes";
import { StyleSheet } from "react-native";
import { buildCaseDecision } from "../decisions";
import { useConfirmedDecision } from "../useConfirmedDecision";
import { useReasonedDecision } from "../useReasonedDecision";

export function CaseActions({ moderationCase }) {
  const dismissProps = useConfirmedDecision(buildCaseDecision(moderationCase, "dismiss"));
  const hideProps = useReasonedDecision(buildCaseDecision(moderationCase, "hide"));
  const restoreProps = useConfirmedDecision(buildCaseDecision(moderationCase, "restore"));

  function isAllowed(action) {
    return CASE_TRANSITIONS[action].fromStatuses.includes(moderationCase.status);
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
