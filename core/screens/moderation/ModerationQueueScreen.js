import { IconButton } from "@core/components/ui/IconButton";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { CaseList } from "@core/moderation/components/CaseList";
import { ModeratorScreen } from "@core/moderation/components/ModeratorScreen";
import { RequestList } from "@core/moderation/components/RequestList";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState("reports");
  const tabOptions = [
    { value: "reports", label: t("moderation.queue.reports") },
    { value: "requests", label: t("moderation.queue.requests.label") },
  ];

  return (
    <ModeratorScreen
      title={t("moderation.queue.title")}
      trailing={
        <IconButton
          icon="mdi:history"
          label={t("moderation.log.title")}
          onPress={() => navigation.navigate("DecisionLog")}
        />
      }
    >
      <SegmentedControl options={tabOptions} value={tab} onChange={setTab} style={styles.control} />
      {tab === "reports" ? <CaseList /> : <RequestList />}
    </ModeratorScreen>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: 10 },
});
