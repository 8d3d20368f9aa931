import { SettingsRow } from "@core/settings/components/SettingsRow";
import { useTranslation } from "react-i18next";
import { useDataExport } from "../hooks";

export function ExportDataRow() {
  const { t } = useTranslation();
  const { runAction: exportData, isPending } = useDataExport();
  return (
    <SettingsRow
      icon="download-outline"
      title={t("account.export.title")}
      subtitle={t(isPending ? "account.export.pending" : "account.export.hint")}
      isLoading={isPending}
      onPress={exportData}
    />
  );
}
