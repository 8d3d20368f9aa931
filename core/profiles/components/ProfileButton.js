import { Avatar } from "@core/components/ui/Avatar";
import { CountBadge } from "@core/components/ui/CountBadge";
import { Touchable } from "@core/components/ui/Touchable";
import { useIncomingRequestCount } from "@core/friends/hooks";
import { playHaptic } from "@core/lib/haptics";
import { useNavigation } from "@react-navigation/native";
import { sizes } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOwnProfile } from "../hooks";

const AVATAR_SIZE = 34;

/** The signed-in user's avatar: a press opens their profile, and a long press the account switcher. */
export function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const requestCount = useIncomingRequestCount();

  function openAccounts() {
    playHaptic();
    navigation.navigate("Accounts");
  }

  return (
    <View>
      <Touchable
        label={t("profiles.own")}
        accessibilityHint={requestCount > 0 ? t("friends.requestCount", { count: requestCount }) : undefined}
        onPress={() => navigation.navigate("Profile", { userId: profile.id })}
        onLongPress={openAccounts}
        style={styles.button}
      >
        <Avatar user={profile} size={AVATAR_SIZE} />
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={requestCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { padding: (sizes.touchTarget - AVATAR_SIZE) / 2 },
  badge: { position: "absolute", top: 1, right: -1, pointerEvents: "none" },
});
