import { Avatar } from "@core/components/ui/Avatar";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const RING_SIZE = 68;
const AVATAR_SIZE = 59;
const SKELETON_ITEM_COUNT = 5;

function StripItem({ title, titleColor = colors.textSecondary, ringStyle, children, ...pressProps }) {
  return (
    <Touchable style={styles.item} {...pressProps}>
      <View style={[styles.ring, ringStyle]}>{children}</View>
      <Text variant="caption" color={titleColor} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export function StripAuthor({ entry, onPress }) {
  const { t } = useTranslation();
  const { isOwn, hasUnseen, handle } = entry;
  const name = isOwn ? t("stories.own") : t("stories.byAuthor", { handle });
  return (
    <StripItem
      title={isOwn ? name : handle}
      titleColor={hasUnseen ? colors.textPrimary : colors.textSecondary}
      label={hasUnseen ? t("stories.strip.unseen", { name }) : name}
      ringStyle={hasUnseen && styles.unseenRing}
      onPress={onPress}
    >
      <Avatar user={entry} size={AVATAR_SIZE} />
    </StripItem>
  );
}

export function StripAction({ icon, ...itemProps }) {
  return (
    <StripItem ringStyle={styles.actionRing} {...itemProps}>
      <Icon name={icon} size={28} color={colors.accent} />
    </StripItem>
  );
}

export function StripSkeleton() {
  return (
    <Row gap={0} aria-hidden>
      {Array.from({ length: SKELETON_ITEM_COUNT }, (value, index) => (
        <View key={index} style={styles.item}>
          <SkeletonBlock width={RING_SIZE} height={RING_SIZE} borderRadius={radius.full} />
          <SkeletonBlock width={48} height={10} style={styles.skeletonTitle} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { width: RING_SIZE + spacing.sm, alignItems: "center", gap: spacing.xs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RING_SIZE / 2,
  },
  unseenRing: { borderWidth: 2.5, borderColor: colors.accent },
  actionRing: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.textSecondary },
  title: { maxWidth: RING_SIZE + spacing.xs, fontSize: 12 },
  skeletonTitle: { marginTop: spacing.xs },
});
