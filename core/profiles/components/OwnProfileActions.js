import { CountBadge } from "@core/components/ui/CountBadge";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useIncomingRequestCount } from "@core/friends/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

function ActionTile({ icon, label, badgeCount, ...props }) {
  return (
    <Touchable label={badgeCount ? `${label}, ${badgeCount}` : label} style={styles.tile} {...props}>
      <Icon name={icon} color={colors.accent} />
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

export function OwnProfileActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCount = useIncomingRequestCount();
  const hasRequests = requestCount > 0;
  return (
    <Row>
      <ActionTile icon="create-outline" label={t("common.edit")} onPress={() => navigation.navigate("EditProfile")} />
      <ActionTile
        icon="people-outline"
        label={t("friends.title")}
        badgeCount={requestCount}
        accessibilityHint={hasRequests ? t("friends.requestCount", { count: requestCount }) : undefined}
        onPress={() => navigation.push("Friends", { tab: hasRequests ? "requests" : "friends" })}
      />
      <ActionTile icon="heart-outline" label={t("favourites.title")} onPress={() => navigation.push("Favourites")} />
      <ActionTile
        icon="swap-horizontal"
        label={t("profiles.accounts")}
        onPress={() => navigation.navigate("Accounts")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  badge: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
