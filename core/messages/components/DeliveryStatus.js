import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOutboxActions } from "../hooks";

/** The line under an own message. A failed one gives the reason and offers to retry. */
export function DeliveryStatus({ message, status, onShowMenu }) {
  const { t } = useTranslation();
  const { retryMessage } = useOutboxActions();
  if (status !== "failed") {
    return (
      <Text variant="caption" color={colors.textSecondary} style={styles.status}>
        {t(`messages.statuses.${status}`)}
      </Text>
    );
  }
  const explanation = message.reason && t([`errors.${message.reason}`, "errors.unknown"]);
  return (
    <Row gap={0} style={styles.failure}>
      <Text role="alert" variant="caption" color={colors.danger} align="right" style={styles.reason}>
        {[t("messages.statuses.failed"), explanation].filter(Boolean).join(" · ")}
      </Text>
      <Button isCompact variant="link" label={t("common.retry")} onPress={() => retryMessage(message)} />
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={18}
        color={colors.textSecondary}
        label={t("messages.messageOptions")}
        onPress={onShowMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xs },
  failure: { alignSelf: "stretch", marginRight: -spacing.md },
  reason: { flex: 1 },
});
