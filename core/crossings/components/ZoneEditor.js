import { getAreaBounds, getHomeArea } from "@core/areas/area";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { BottomBar } from "@core/components/layout/BottomBar";
import { Button } from "@core/components/ui/Button";
import { SegmentedControl } from "@core/components/ui/SegmentedControl";
import { Text } from "@core/components/ui/Text";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useOwnProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { ZONE_RADII_KM } from "../exclusionZone";
import { useSaveExclusionZone } from "../hooks";
import { ZoneMap } from "./ZoneMap";

export function ZoneEditor({ savedZone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const { confirmAction } = useActionMenu();
  const saveZone = useSaveExclusionZone();
  const [center, setCenter] = useState(savedZone);
  const [radiusKm, setRadiusKm] = useState(savedZone?.radiusKm ?? ZONE_RADII_KM[0]);
  const zone = center && { lat: center.lat, lng: center.lng, radiusKm };
  const markSaved = useDiscardGuard(!shallow(zone, savedZone));
  const { runAction: submitZone, isPending } = useAction(async (nextZone) => {
    await saveZone(nextZone);
    markSaved();
    showToast(t(nextZone ? "crossings.zone.saved" : "crossings.zone.removed"));
    navigation.goBack();
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t("crossings.zone.removeTitle"),
      message: t("crossings.zone.removeMessage"),
      label: t("crossings.zone.removeAction"),
    });
    if (isConfirmed) {
      submitZone(null);
    }
  }

  return (
    <>
      <View style={styles.content}>
        <Text color={colors.textSecondary}>{t("crossings.zone.explanation")}</Text>
        <ZoneMap zone={zone} defaultBounds={getAreaBounds(getHomeArea(profile))} onSelectCenter={setCenter} />
        <SegmentedControl
          options={ZONE_RADII_KM.map((value) => ({ value, label: t("crossings.zone.radius", { value }) }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </View>
      <BottomBar>
        {savedZone && <Button variant="secondary" label={t("common.remove")} onPress={confirmRemoval} />}
        <Button
          label={t("crossings.zone.save")}
          disabled={!zone}
          isLoading={isPending}
          onPress={() => submitZone(zone)}
          style={styles.submit}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  submit: { flex: 1 },
});
