import { Avatar } from "@core/components/ui/Avatar";
import { Figures } from "@core/components/ui/Figures";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { formatCount } from "@core/i18n/format";
import { colors, radius, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DepartmentLabel } from "./DepartmentLabel";
import { ProfileBanner } from "./ProfileBanner";

const BANNER_HEIGHT = 170;
const AVATAR_SIZE = 92;
const AVATAR_OVERLAP = 54;
const MAX_LARGE_NAME_LENGTH = 22;
const MAX_BIO_LINE_COUNT = 15;
const COUNT_FIELDS = ["friend_count", "vehicle_count", "gathering_count"];

// The badge is part of the text, so that it follows the last word of a name that wraps.
function ProfileName({ user: { display_name: name, certified: isCertified } }) {
  const { t } = useTranslation();
  return (
    <Text
      variant={name.length > MAX_LARGE_NAME_LENGTH ? "title" : "display"}
      role="heading"
      aria-label={isCertified ? `${name}, ${t("common.certified")}` : name}
    >
      {isCertified ? `${name}\u00a0` : name}
      {isCertified && <Icon name="mdi:check-decagram" size={22} color={colors.accent} />}
    </Text>
  );
}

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
      <ProfileName user={user} />
      <Row gap={6} style={styles.details}>
        <Text variant="caption" color={colors.textSecondary} selectable>
          {`@${user.handle}`}
        </Text>
        {user.home_dept && <DepartmentLabel dept={user.home_dept} />}
      </Row>
      {user.bio !== "" && (
        <Text selectable numberOfLines={MAX_BIO_LINE_COUNT} style={styles.bio}>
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
  details: { flexWrap: "wrap", marginTop: 2 },
  bio: { marginTop: 10 },
});
