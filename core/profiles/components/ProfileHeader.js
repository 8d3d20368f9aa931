import { getAreaName } from "@core/areas/area";
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { Avatar } from "@core/components/ui/Avatar";
import { Figures } from "@core/components/ui/Figures";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { formatCount } from "@core/i18n/format";
import { colors, radius, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CertifiedBadge } from "./CertifiedBadge";
import { ProfileBanner } from "./ProfileBanner";

const BANNER_HEIGHT = 170;
const AVATAR_SIZE = 92;
const AVATAR_OVERLAP = 54;
const COUNT_FIELDS = ["friend_count", "vehicle_count", "gathering_count"];

/** The banner, avatar, counts, name and bio of `user`. The banner extends over its parent's screen margins. */
export function ProfileHeader({ user }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const figures = COUNT_FIELDS.map((field) => ({
    value: formatCount(user[field]),
    label: t(`profiles.figures.${field}`, { count: user[field] }),
  }));

  return (
    <View>
      <View style={styles.banner}>
        <ProfileBanner url={user.is_hidden ? null : user.banner_url} height={insets.top + BANNER_HEIGHT} />
        <LinearGradient colors={[colors.backgroundTransparent, colors.background]} style={styles.shade} />
      </View>
      <Row style={styles.summary}>
        <View style={styles.avatarRing}>
          <Avatar user={user} size={AVATAR_SIZE} rendition={user.avatar_is_gif ? "medium" : "thumbnail"} />
        </View>
        <Figures figures={figures} style={styles.figures} />
      </Row>
      <Row>
        <Text variant="display" role="heading" style={styles.shrinkable}>
          {user.display_name}
        </Text>
        {user.certified && <CertifiedBadge size={24} />}
      </Row>
      <Row gap={6} style={styles.details}>
        <Text variant="caption" color={colors.textSecondary} selectable>
          {`@${user.handle}`}
        </Text>
        {user.home_dept && (
          <>
            <DepartmentBadge dept={user.home_dept} />
            <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.shrinkable}>
              {getAreaName({ dept: user.home_dept })}
            </Text>
          </>
        )}
      </Row>
      {user.bio !== "" && (
        <Text selectable style={styles.bio}>
          {user.bio}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -spacing.lg },
  shade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "40%" },
  summary: { alignItems: "flex-end", marginTop: -AVATAR_OVERLAP, marginBottom: spacing.md },
  avatarRing: {
    padding: 3,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  figures: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  details: { marginTop: 2 },
  bio: { marginTop: 10 },
});
