import { BottomBar } from "@core/components/layout/BottomBar";
import { OFFLINE_BANNER_HEIGHT, OfflineBanner } from "@core/components/layout/OfflineBanner";
import { OverlayHeader, useOverlayScroll } from "@core/components/layout/OverlayHeader";
import { Screen } from "@core/components/layout/Screen";
import { useRefreshControl } from "@core/components/layout/useRefreshControl";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { Section } from "@core/components/ui/Section";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { useSession } from "@core/lib/session";
import { ListingSection } from "@core/listings/components/ListingSection";
import { useListing } from "@core/listings/hooks";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { formatVehicleName } from "../format";
import { useShareVehicle } from "../hooks";
import { VehicleActionButton } from "./VehicleActionButton";
import { hasFigures, VehicleFigures } from "./VehicleFigures";
import { VehicleGallery } from "./VehicleGallery";
import { VehicleMenuButton } from "./VehicleMenuButton";
import { VehicleOwner } from "./VehicleOwner";
import { VehicleReportButton } from "./VehicleReportButton";

const MAX_LARGE_NAME_LENGTH = 40;
const FIGURES_CARD_HEIGHT = 69;

/** The page of the vehicle that `query` has loaded, with the listing `listingId` if there is one. */
export function VehicleDetail({ query, listingId }) {
  const { t } = useTranslation();
  const vehicle = query.data;
  const isOwn = useSession().userId === vehicle.owner_id;
  const listingQuery = useListing(listingId);
  const shareVehicle = useShareVehicle(vehicle);
  const { scrollOffset, scrollProps } = useOverlayScroll();
  const refreshControl = useRefreshControl(query, () => listingId && listingQuery.refetch());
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
              <Text variant={name.length > MAX_LARGE_NAME_LENGTH ? "title" : "display"} role="heading" selectable>
                {name}
              </Text>
            </View>
            {query.isPlaceholderData && query.isFetching && (
              <Skeleton>
                <SkeletonBlock height={FIGURES_CARD_HEIGHT} borderRadius={radius.card} />
              </Skeleton>
            )}
            {hasFigures(vehicle) && (
              <Card>
                <VehicleFigures vehicle={vehicle} />
              </Card>
            )}
            {listingId && <ListingSection query={listingQuery} />}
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
        <OfflineBanner updatedAt={query.dataUpdatedAt || listingQuery.dataUpdatedAt} style={styles.banner} />
      </View>
      <OverlayHeader title={name} scrollOffset={scrollOffset}>
        <IconButton isFilled icon="share-outline" label={t("common.share")} onPress={shareVehicle} />
        {isOwn ? <VehicleMenuButton vehicle={vehicle} /> : <VehicleReportButton vehicle={vehicle} />}
      </OverlayHeader>
      <BottomBar>
        <ReactionButton type="vehicle_like" target={vehicle} layout="tile" hasCount={!query.isPlaceholderData} />
        <VehicleActionButton vehicle={vehicle} listing={listingQuery.data} isOwn={isOwn} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: OFFLINE_BANNER_HEIGHT + spacing.lg },
  banner: { bottom: spacing.md },
});
