import { Screen } from "@core/components/layout/Screen";
import { Logo } from "@core/components/ui/Logo";
import { Row } from "@core/components/ui/Row";
import { UpcomingGatheringList } from "@core/gatherings/components/UpcomingGatheringList";
import { MessagesButton } from "@core/messages/components/MessagesButton";
import { NotificationsButton } from "@core/notifications/components/NotificationsButton";
import { ProfileButton } from "@core/profiles/components/ProfileButton";
import { StoryStrip } from "@core/stories/components/StoryStrip";
import { useRefreshStories } from "@core/stories/hooks";
import { sizes, spacing } from "@themes";
import { StyleSheet } from "react-native";

export default function HomeScreen() {
  const refreshStories = useRefreshStories();
  return (
    <Screen>
      <Row gap={0} style={styles.header}>
        <Logo />
        <Row gap={0}>
          <NotificationsButton />
          <MessagesButton />
          <ProfileButton />
        </Row>
      </Row>
      <UpcomingGatheringList header={<StoryStrip />} onRefresh={refreshStories} />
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
});
