import { Icon } from "@core/components/ui/Icon";
import { formatElapsedTime } from "@core/i18n/format";
import { useNow } from "@core/lib/useNow";
import { UserRow } from "@core/profiles/components/UserRow";
import { useListedProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export function ViewerRow({ view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const user = useListedProfile(view.user_id);
  if (!user) {
    return null;
  }
  return (
    <UserRow
      user={user}
      subtitle={formatElapsedTime(view.created_at, now)}
      onPress={() => navigation.push("Profile", { userId: user.id })}
      trailing={
        view.hasLiked && (
          <View accessible role="img" aria-label={t("stories.stats.likedBy", { name: user.display_name })}>
            <Icon name="heart" color={colors.like} />
          </View>
        )
      }
    />
  );
}
