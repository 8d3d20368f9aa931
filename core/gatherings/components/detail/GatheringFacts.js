import { formatDepartment } from "@core/areas/area";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { useNow } from "@core/lib/useNow";
import { usePosition } from "@core/location/hooks";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatDistance, formatSchedule } from "../../format";
import { useAddToCalendar } from "../../useAddToCalendar";
import { useGatheringSharing } from "../../useGatheringSharing";

function RowLink(buttonProps) {
  return <Button isCompact variant="link" style={styles.link} {...buttonProps} />;
}

/** When, where and by whom a gathering is held. */
export function GatheringFacts({ gathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const position = usePosition();
  const { data: organiser } = useProfile(gathering.organiser_id);
  const { openDirections } = useGatheringSharing(gathering);
  const addToCalendar = useAddToCalendar(gathering);
  const { days, hours } = formatSchedule(gathering, now);
  const distanceSuffix = position ? ` · ${formatDistance(position, gathering)}` : "";

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title={days}
        subtitle={hours}
        trailing={
          isGatheringActive(gathering, now) && (
            <RowLink
              label={t("gatherings.calendar.action")}
              accessibilityHint={t("gatherings.calendar.hint")}
              onPress={addToCalendar}
            />
          )
        }
      />
      <ListRow
        leading={<IconTile icon="location-outline" />}
        title={gathering.address}
        titleLineCount={0}
        subtitle={`${gathering.postal_code} ${gathering.commune}\n${formatDepartment(gathering.dept)}${distanceSuffix}`}
        trailing={<RowLink label={t("gatherings.directions")} onPress={openDirections} />}
      />
      {organiser && (
        <UserRow
          user={organiser}
          subtitle={t("gatherings.detail.organiser")}
          onPress={() => navigation.push("Profile", { userId: organiser.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0 },
});
