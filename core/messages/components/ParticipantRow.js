import { Icon } from "@core/components/ui/Icon";
import { ListRow } from "@core/components/ui/ListRow";
import { UserRow } from "@core/profiles/components/UserRow";
import { colors, radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** A UserRow for a `participant` who may be loading (undefined), unreadable (null) or deleted. */
export function ParticipantRow({ participant, avatarSize, ...rowProps }) {
  const { t } = useTranslation();
  if (participant && !participant.deleted_at) {
    return <UserRow user={participant} avatarSize={avatarSize} {...rowProps} />;
  }
  return (
    <ListRow
      leading={
        <View style={[styles.avatar, { width: avatarSize, height: avatarSize }]}>
          <Icon name="person" size={avatarSize / 2} color={colors.textSecondary} />
        </View>
      }
      title={participant === undefined ? "" : t("messages.deletedAccount")}
      titleColor={colors.textSecondary}
      titleLineCount={1}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.full, backgroundColor: colors.border },
});
