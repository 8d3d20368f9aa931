import { OfflineBanner } from "@core/components/layout/OfflineBanner";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Notice } from "@core/components/ui/Notice";
import { Row } from "@core/components/ui/Row";
import { useEmptyStateActions } from "@core/gatherings/useEmptyStateActions";
import { useIsOnline } from "@core/lib/network";
import { translateError } from "@core/lib/toast";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

function EmptyCard() {
  const { t } = useTranslation();
  const { createAction, widenAction } = useEmptyStateActions();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="mdi:map-marker-plus" />}
        title={t("gatherings.empty.title")}
        subtitle={t("gatherings.empty.message")}
      />
      <Row style={styles.actions}>
        {widenAction && <Button isCompact variant="secondary" style={styles.action} {...widenAction} />}
        <Button isCompact style={styles.action} {...createAction} />
      </Row>
    </Card>
  );
}

/** The card over the map while its `query` is offline, failed, loading or without a matching pin. */
export function MapStatus({ query, pinCount }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return query.data ? (
      <OfflineBanner updatedAt={query.dataUpdatedAt} style={styles.inlineBanner} />
    ) : (
      <Notice
        icon="cloud-offline-outline"
        color={colors.danger}
        title={t("errors.offline")}
        message={t("states.offlineHint")}
      />
    );
  }
  if (query.isError) {
    const retryButton = <Button isCompact variant="link" label={t("common.retry")} onPress={() => query.refetch()} />;
    return (
      <Notice
        icon="warning-outline"
        color={colors.danger}
        title={t("states.loadFailed")}
        message={translateError(query.error)}
        trailing={retryButton}
      />
    );
  }
  if (!query.data) {
    return (
      <Card style={styles.card}>
        <ListRow
          leading={<ActivityIndicator color={colors.accent} aria-label={t("common.loading")} />}
          title={t("map.loading")}
        />
      </Card>
    );
  }
  return pinCount === 0 ? <EmptyCard /> : null;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border, boxShadow: `0 6px 18px ${colors.shadow}` },
  actions: { flexWrap: "wrap" },
  action: { flexGrow: 1 },
  inlineBanner: { position: "relative", left: 0, right: 0, bottom: 0 },
});
