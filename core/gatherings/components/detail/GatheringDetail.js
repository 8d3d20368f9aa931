import { BottomBar } from "@core/components/layout/BottomBar";
import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { OverlayHeader, useOverlayScroll } from "@core/components/layout/OverlayHeader";
import { Screen } from "@core/components/layout/Screen";
import { useRefreshControl } from "@core/components/layout/useRefreshControl";
import { Button } from "@core/components/ui/Button";
import { IconButton } from "@core/components/ui/IconButton";
import { Section } from "@core/components/ui/Section";
import { Text } from "@core/components/ui/Text";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { SavedGatheringPushPrompt } from "@core/notifications/components/SavedGatheringPushPrompt";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { useNavigation } from "@react-navigation/native";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useRefreshGatheringActivity } from "../../hooks";
import { useGatheringSharing } from "../../useGatheringSharing";
import { GatheringMenuButton } from "../GatheringMenuButton";
import { GatheringReactions } from "../GatheringReactions";
import { Announcements } from "./Announcements";
import { AttendanceSummary } from "./AttendanceSummary";
import { GatheringFacts } from "./GatheringFacts";
import { GatheringHero } from "./GatheringHero";
import { LinkedStories } from "./LinkedStories";
import { MainAction } from "./MainAction";
import { PhaseNotice } from "./PhaseNotice";

/** The page of the gathering that `query` has loaded. */
export function GatheringDetail({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const now = useNow();
  const gathering = query.data;
  const { shareGathering } = useGatheringSharing(gathering);
  const { scrollOffset, scrollProps } = useOverlayScroll();
  const refreshControl = useRefreshControl(query, useRefreshGatheringActivity(gathering.id));
  const isActive = isGatheringActive(gathering, now);
  const isOwn = gathering.organiser_id === userId;

  return (
    <Screen isFullBleed>
      <View style={styles.flexible}>
        <ScrollView refreshControl={refreshControl} {...scrollProps}>
          <GatheringHero gathering={gathering} />
          <View style={styles.content}>
            <PhaseNotice gathering={gathering} />
            <GatheringFacts gathering={gathering} />
            <AttendanceSummary gathering={gathering} isActive={isActive} />
            {isActive && isOwn && (
              <Button
                variant="secondary"
                icon="megaphone-outline"
                label={t("gatherings.announcements.post")}
                onPress={() => navigation.navigate("PostAnnouncement", { gatheringId: gathering.id })}
              />
            )}
            <Announcements announcements={gathering.announcements} />
            {gathering.description !== "" && (
              <Section title={t("gatherings.detail.programme")}>
                <Text color={colors.textSecondary} selectable>
                  {gathering.description}
                </Text>
              </Section>
            )}
            {isActive && <SavedGatheringPushPrompt gathering={gathering} />}
            <LinkedStories gatheringId={gathering.id} />
          </View>
        </ScrollView>
        <OfflineBanner updatedAt={query.dataUpdatedAt} style={styles.banner} />
      </View>
      <OverlayHeader title={gathering.title} scrollOffset={scrollOffset}>
        <IconButton isFilled icon="share-outline" label={t("common.share")} onPress={shareGathering} />
        <GatheringMenuButton gathering={gathering} />
      </OverlayHeader>
      <BottomBar>
        <GatheringReactions gathering={gathering} layout="tile" />
        <MainAction gathering={gathering} isActive={isActive} isOwn={isOwn} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: OFFLINE_BANNER_HEIGHT + spacing.lg,
  },
  banner: { bottom: spacing.md },
});
