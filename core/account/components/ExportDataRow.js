import { SettingsRow } from "@core/settings/components/SettingsRow";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useDataExport } from "../hooks";

export function ExportDataRow() {
  const { t } = useTranslation();
  const { runAction: exportData, isPending } = useDataExport();
  return (
    <SettingsRow
      icon="download-outline"
      title={t("account.export.title")}
      subtitle={t(isPending ? "account.export.pending" : "account.export.hint")}
      trailing={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
      aria-busy={isPending}
      onPress={() => !isPending && exportData()}
    />
  );
}
