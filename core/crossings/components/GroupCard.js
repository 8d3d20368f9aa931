import { Avatar } from "@core/components/ui/Avatar";
import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useIsExcluded } from "@core/friends/relations";
import { useListedProfile } from "@core/profiles/hooks";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatCrossing } from "../format";

const AVATAR_SIZE = 48;
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.md);

function MemberAvatar({ userId }) {
  const user = useListedProfile(userId);
  return <Avatar user={useIsExcluded(userId) ? null : user} size={AVATAR_SIZE} />;
}

export function GroupCard({ group, onPress }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const slotCount = Math.floor((width - HORIZONTAL_INSET + spacing.sm) / (AVATAR_SIZE + spacing.sm));
  const previewUserIds = group.preview_user_ids.slice(0, slotCount - 1);
  const remainingCount = group.user_count - previewUserIds.length;

  return (
    <Touchable aria-expanded={group.isExpanded} onPress={onPress}>
      <Card>
        <Row>
          <View style={styles.texts}>
            <Text variant="title">{t("crossings.group.title", { value: group.user_count })}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {formatCrossing(group)}
            </Text>
          </View>
          <Icon name={group.isExpanded ? "chevron-up" : "chevron-down"} size={20} color={colors.textSecondary} />
        </Row>
        {!group.isExpanded && (
          <Row>
            {previewUserIds.map((userId) => (
              <MemberAvatar key={userId} userId={userId} />
            ))}
            {remainingCount > 0 && (
              <View style={styles.remainder}>
                <Text variant="label" allowFontScaling={false}>{`+${remainingCount}`}</Text>
              </View>
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  remainder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
});
