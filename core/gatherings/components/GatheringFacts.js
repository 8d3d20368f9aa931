import { formatDepartment } from "@core/areas/area";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { useNow } from "@core/lib/useNow";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatSchedule } from "../format";
import { useGatheringSharing } from "../hooks";

/** When, where and by whom a gathering is held. */
export function GatheringFacts({ gathering }) {
  const { t } = useTranslation();
  const { data: organiser } = useProfile(gathering.organiser_id);
  const { openDirections } = useGatheringSharing(gathering);
  const { days, hours } = formatSchedule(gathering, useNow());

  return (
    <Card>
      <ListRow leading={<IconTile icon="calendar-outline" />} title={days} subtitle={hours} />
      <ListRow
        leading={<IconTile icon="location-outline" />}
        title={gathering.address}
        titleLineCount={0}
        subtitle={`${gathering.postal_code} ${gathering.commune}\n${formatDepartment(gathering.dept)}`}
        trailing={
          <Button
            isCompact
            variant="link"
            label={t("gatherings.directions")}
            onPress={openDirections}
            style={styles.link}
          />
        }
      />
      {organiser && <UserRow user={organiser} subtitle={t("gatherings.detail.organiser")} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
});
