import { OverlayHeader, useOverlayScroll } from "@core/components/layout/OverlayHeader";
import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { IconButton } from "@core/components/ui/IconButton";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { useGatheringSection } from "@core/gatherings/useGatheringSection";
import { useSession } from "@core/lib/session";
import { useStorySection } from "@core/stories/useStorySection";
import { useGarageSection } from "@core/vehicles/useGarageSection";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShareProfile } from "../hooks";
import { OtherProfileActions } from "./OtherProfileActions";
import { OwnProfileActions } from "./OwnProfileActions";
import { OwnProfileLinks } from "./OwnProfileLinks";
import { ProfileHeader } from "./ProfileHeader";
import { ProfileMenuButton } from "./ProfileMenuButton";

/** The page of the profile that `query` has loaded: one list, whose items are those of the selected section. */
export function ProfileDetail({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = query.data;
  const isOwn = useSession().userId === user.id;
  const shareProfile = useShareProfile(user);
  const { scrollOffset, scrollProps } = useOverlayScroll();
  const [section, setSection] = useState("garage");
  const listPropsBySection = {
    garage: useGarageSection(user.id, section === "garage"),
    stories: useStorySection(user.id, section === "stories"),
    gatherings: useGatheringSection(user.id, section === "gatherings"),
  };
  const options = Object.keys(listPropsBySection).map((value) => ({ value, label: t(`profiles.sections.${value}`) }));

  return (
    <Screen isFullBleed>
      <QueryList
        {...listPropsBySection[section]}
        {...scrollProps}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View style={styles.header}>
            <ProfileHeader user={user} />
            {isOwn ? <OwnProfileActions /> : <OtherProfileActions user={user} />}
            {isOwn && <OwnProfileLinks />}
            <SegmentedControl options={options} value={section} onChange={setSection} />
          </View>
        }
      />
      <OverlayHeader title={user.display_name} scrollOffset={scrollOffset}>
        <IconButton isFilled icon="share-outline" label={t("profiles.shareLink")} onPress={shareProfile} />
        {isOwn ? (
          <IconButton
            isFilled
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        ) : (
          <ProfileMenuButton user={user} />
        )}
      </OverlayHeader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
