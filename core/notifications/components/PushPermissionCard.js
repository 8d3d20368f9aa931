import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Row } from "@core/components/ui/Row";
import { usePermission } from "@core/lib/usePermission";
import { useAction } from "@core/lib/useWrite";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

/**
 * Explains what pushes bring to `topic`, a key of the `notifications.prompts` translations, before the system asks.
 * After a refusal it links to the phone's Settings. It renders nothing once the permission is granted.
 */
export function PushPermissionCard({ topic, onDismiss, style }) {
  const { t } = useTranslation();
  const { isGranted, isDenied, requestPermission } = usePermission("push");
  const { runAction, isPending } = useAction(requestPermission);
  if (isGranted) {
    return null;
  }
  const textKey = `notifications.prompts.${isDenied ? "denied" : topic}`;
  const action = isDenied
    ? { label: t("permissions.openSettings"), onPress: openSettings }
    : { label: t("notifications.enable"), onPress: runAction, isLoading: isPending };

  return (
    <Card style={style}>
      <ListRow
        leading={<IconTile icon={isDenied ? "notifications-off" : "notifications"} />}
        title={t(`${textKey}.title`)}
        subtitle={t(`${textKey}.message`)}
      />
      <Row>
        {onDismiss && (
          <Button isCompact variant="secondary" label={t("common.later")} onPress={onDismiss} style={styles.button} />
        )}
        <Button isCompact style={styles.button} {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
