import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

/** Shown while the live `query` is offline or restarting. */
export function ConnectionStatus({ query }) {
  const { t } = useTranslation();
  if (!query.isPaused && !query.isError) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" style={styles.status}>
      {query.isPaused ? (
        <Icon name="cloud-offline-outline" size={18} color={colors.danger} />
      ) : (
        <ActivityIndicator color={colors.accent} aria-hidden />
      )}
      <Text variant="label">{t(query.isPaused ? "errors.offline" : "messages.reconnecting")}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: "center", paddingVertical: 6, backgroundColor: colors.surfaceRaised },
});
