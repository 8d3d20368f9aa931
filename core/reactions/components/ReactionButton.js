import { Icon } from "@core/components/ui/Icon";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatCount } from "@core/i18n/format";
import { playHaptic } from "@core/lib/haptics";
import { useSession } from "@core/lib/session";
import { REACTIONS } from "@pleins-phares/functions/domain/reactions";
import { colors, radius, sizes, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReaction } from "../hooks";
import { PopAnimation } from "./PopAnimation";

const LIKE_APPEARANCE = { icon: "heart", color: colors.like, labelKey: "reactions.like" };
const SAVE_APPEARANCE = { icon: "bookmark", color: colors.accent, labelKey: "reactions.save" };

/**
 * The like or save toggle of `target`. `layout` is "inline", "stacked" or "tile".
 * It is a plain counter for a like of the user's own content, and when `isClosed` leaves nothing to remove.
 */
export function ReactionButton({ type, target, layout = "inline", hasCount = true, isClosed = false }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { isActive, count, setIsActive } = useReaction(type, target);
  const [pressCount, setPressCount] = useState(0);
  const { isLike, ownerField } = REACTIONS[type];
  const { icon, color, labelKey } = isLike ? LIKE_APPEARANCE : SAVE_APPEARANCE;
  const label = hasCount ? `${t(labelKey)}, ${count}` : t(labelKey);
  const isTile = layout === "tile";
  const countText = hasCount && (
    <Text variant={isTile ? "strong" : "caption"} color={isTile ? colors.textPrimary : colors.textSecondary}>
      {formatCount(count)}
    </Text>
  );

  function toggleReaction() {
    playHaptic();
    setPressCount(pressCount + 1);
    setIsActive(!isActive);
  }

  if ((isLike && target[ownerField] === userId) || (isClosed && !isActive)) {
    return (
      hasCount && (
        <View accessible role="img" aria-label={label} style={[styles.button, styles[layout], styles.counter]}>
          <Icon name={icon} size={18} color={colors.textSecondary} />
          {countText}
        </View>
      )
    );
  }
  const toggleIcon = <Icon name={isActive ? icon : `${icon}-outline`} color={isActive ? color : colors.textPrimary} />;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isActive}
      onPress={toggleReaction}
      style={[styles.button, styles[layout]]}
    >
      {/* An animated view is slow to mount, and each row of a list has two buttons. */}
      {pressCount === 0 ? toggleIcon : <PopAnimation key={pressCount}>{toggleIcon}</PopAnimation>}
      {countText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  inline: { flexDirection: "row", gap: 6 },
  stacked: { flexDirection: "column" },
  tile: {
    flexDirection: "row",
    gap: 6,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  counter: { backgroundColor: colors.backgroundTransparent },
});
