import { BottomBar } from "@core/components/layout/BottomBar";
import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { OverlayHeader, useOverlayScroll } from "@core/components/layout/OverlayHeader";
import { Screen } from "@core/components/layout/Screen";
import { useRefreshControl } from "@core/components/layout/useRefreshControl";
import { Button } from "@core/components/ui/Button";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { Section } from "@core/components/ui/Section";
import { Text } from "@core/components/ui/Text";
import { useSession } from "@core/lib/session";
import { ListingAction } from "@core/listings/components/ListingAction";
import { ListingSection } from "@core/listings/components/ListingSection";
import { useIsForSale } from "@core/listings/hooks";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { useNavigation } from "@react-navigation/native";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { formatVehicleName } from "../format";
import { useShareVehicle } from "../hooks";
import { hasFigures, VehicleFigures } from "./VehicleFigures";
import { VehicleGallery } from "./VehicleGallery";
import { VehicleMenuButton } from "./VehicleMenuButton";
import { VehicleOwner } from "./VehicleOwner";
import { VehicleReportButton } from "./VehicleReportButton";

/** The page of the vehicle that `query` has loaded. */
export function VehicleDetail({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicle = query.data;
  const isOwn = useSession().userId === vehicle.owner_id;
  const isForSale = useIsForSale(vehicle);
  const shareVehicle = useShareVehicle(vehicle);
  const { scrollOffset, scrollProps } = useOverlayScroll();
  const refreshControl = useRefreshControl(query);
  const name = formatVehicleName(vehicle);

  return (
    <Screen isFullBleed>
      <View style={styles.flexible}>
        <ScrollView refreshControl={refreshControl} {...scrollProps}>
          <VehicleGallery key={vehicle.photo_urls.join()} urls={vehicle.photo_urls} category={vehicle.category} />
          <View style={styles.content}>
            <View>
              <Text variant="overline" color={colors.accent}>
                {`${t(`common.categories.${vehicle.category}`)} · ${vehicle.year}`}
              </Text>
              <Text variant="display" role="heading" selectable>
                {name}
              </Text>
            </View>
            {hasFigures(vehicle) && (
              <Card>
                <VehicleFigures vehicle={vehicle} />
              </Card>
            )}
            <ListingSection vehicle={vehicle} />
            {vehicle.description !== "" && (
              <Section title={t("vehicles.detail.description")}>
                <Text color={colors.textSecondary} selectable>
                  {vehicle.description}
                </Text>
              </Section>
            )}
            <VehicleOwner vehicle={vehicle} />
          </View>
        </ScrollView>
        <OfflineBanner updatedAt={query.dataUpdatedAt} style={styles.banner} />
      </View>
      <OverlayHeader title={name} scrollOffset={scrollOffset}>
        <IconButton isFilled icon="share-outline" label={t("common.share")} onPress={shareVehicle} />
        {isOwn ? <VehicleMenuButton vehicle={vehicle} /> : <VehicleReportButton vehicle={vehicle} />}
      </OverlayHeader>
      <BottomBar>
        <ReactionButton type="vehicle_like" target={vehicle} layout="tile" />
        {isOwn || isForSale ? (
          <ListingAction vehicle={vehicle} isOwn={isOwn} isForSale={isForSale} />
        ) : (
          <Button
            icon="mdi:garage-variant"
            label={t("vehicles.detail.openGarage")}
            onPress={() => navigation.push("Profile", { userId: vehicle.owner_id })}
            style={styles.flexible}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: OFFLINE_BANNER_HEIGHT + spacing.lg },
  banner: { bottom: spacing.md },
});
