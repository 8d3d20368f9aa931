import { Screen } from "@core/components/layout/Screen";
import { Avatar } from "@core/components/ui/Avatar";
import { IconButton } from "@core/components/ui/IconButton";
import { Logo } from "@core/components/ui/Logo";
import { Row } from "@core/components/ui/Row";
import { Touchable } from "@core/components/ui/Touchable";
import { UpcomingGatheringList } from "@core/gatherings/components/UpcomingGatheringList";
import { useOwnProfile } from "@core/profiles/hooks";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <Screen>
      <Row gap={0} style={styles.header}>
        <Logo />
        <Row gap={0}>
          <IconButton
            icon="bookmark-outline"
            label={t("favourites.title")}
            onPress={() => navigation.navigate("Favourites")}
          />
          <Touchable
            label={t("auth.accounts.open")}
            onPress={() => navigation.navigate("Accounts")}
            style={styles.avatar}
          >
            <Avatar user={profile} size={34} />
          </Touchable>
        </Row>
      </Row>
      <UpcomingGatheringList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: "space-between",
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  avatar: { padding: 5 },
});
