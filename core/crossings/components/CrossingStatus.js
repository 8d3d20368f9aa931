import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Switch } from "@core/components/ui/Switch";
import { usePermission } from "@core/lib/usePermission";
import { useAction } from "@core/lib/useWrite";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useCrossingsConsent, useDisableCrossings } from "../hooks";
import { usePingOutcome } from "../pingHooks";

const PAUSING_OUTCOMES = ["inside_zone", "outside_france", "ping_too_far", "position_unavailable"];

// A switch drawn as off before the consent is known would misreport it.
function PendingRow({ query }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="mdi:radar" color={colors.textSecondary} />}
      title={t("tabs.Crossings")}
      subtitle={t(query.isPaused ? "errors.offline" : "crossings.status.default")}
      trailing={
        query.isFetching ? (
          <ActivityIndicator color={colors.accent} aria-label={t("common.loading")} />
        ) : (
          <IconButton icon="refresh" label={t("common.retry")} onPress={() => query.refetch()} />
        )
      }
    />
  );
}

function SwitchRow({ isEnabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = usePingOutcome();
  const { runAction: disableCrossings, isPending } = useDisableCrossings();
  const statusKey = PAUSING_OUTCOMES.includes(outcome) ? outcome : "default";
  return (
    <ListRow
      leading={<IconTile icon="mdi:radar" color={isEnabled ? colors.accent : colors.textSecondary} />}
      title={t(isEnabled ? "crossings.enabled" : "crossings.disabled")}
      subtitle={t(`crossings.status.${isEnabled ? statusKey : "disabled"}`)}
      trailing={
        <Switch
          label={t("tabs.Crossings")}
          value={isEnabled && !isPending}
          disabled={isPending}
          onChange={(isOn) => (isOn ? navigation.navigate("CrossingConsent") : disableCrossings())}
        />
      }
    />
  );
}

function PermissionCard({ textKey, actionLabel, onPress }) {
  const { t } = useTranslation();
  return (
    <Card role="alert">
      <ListRow
        leading={<IconTile icon="mdi:map-marker-off-outline" color={colors.danger} />}
        title={t(`${textKey}.title`)}
        subtitle={t(`${textKey}.message`)}
      />
      <Button isCompact variant="secondary" label={actionLabel} onPress={onPress} />
    </Card>
  );
}

/** The crossings switch, followed by an explanation when the phone withholds the position. */
export function CrossingStatus() {
  const { t } = useTranslation();
  const { query, isEnabled } = useCrossingsConsent();
  const { isGranted, isDenied, requestPermission } = usePermission("location");
  const { runAction: promptForPermission } = useAction(requestPermission);
  return (
    <View style={styles.status}>
      <Card>{query.data === undefined ? <PendingRow query={query} /> : <SwitchRow isEnabled={isEnabled} />}</Card>
      {isDenied && (
        <PermissionCard textKey="crossings.denied" actionLabel={t("permissions.openSettings")} onPress={openSettings} />
      )}
      {isEnabled && !isGranted && !isDenied && (
        <PermissionCard
          textKey="crossings.undetermined"
          actionLabel={t("crossings.undetermined.action")}
          onPress={promptForPermission}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 10 },
});
