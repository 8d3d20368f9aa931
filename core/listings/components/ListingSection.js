import { getAreaName } from "@core/areas/area";
import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Badge } from "@core/components/ui/Badge";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { Row } from "@core/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { formatDate } from "@core/i18n/format";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatMileage, formatPrice } from "../format";
import { ListingPhotos } from "./ListingPhotos";

function Tag({ label, leading }) {
  return (
    <Row gap={6} style={styles.tag}>
      {leading}
      <Text variant="label" numberOfLines={1} style={styles.tagLabel}>
        {label}
      </Text>
    </Row>
  );
}

function ListingCard({ listing }) {
  const { t } = useTranslation();
  const { dept, description, extra_photo_urls: photoUrls } = listing;
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Text variant="display" color={colors.accent}>
          {formatPrice(listing.price_eur)}
        </Text>
        <Badge label={t("listings.forSale")} style={styles.badge} />
      </Row>
      <Row gap={6} style={styles.tags}>
        <Tag label={formatMileage(listing.mileage_km)} />
        <Tag label={t(`listings.conditions.${listing.condition}`)} />
        <Tag label={getAreaName({ dept })} leading={<DepartmentBadge dept={dept} />} />
      </Row>
      {description !== "" && (
        <Text selectable color={colors.textSecondary}>
          {description}
        </Text>
      )}
      {photoUrls.length > 0 && <ListingPhotos urls={photoUrls} />}
      <Text variant="caption" color={colors.textSecondary}>
        {t("listings.publishedOn", { date: formatDate(listing.created_at, { style: "dayMonth" }) })}
      </Text>
    </Card>
  );
}

/** The listing that `query` loads, or a notice once it is closed. */
export function ListingSection({ query }) {
  const { t } = useTranslation();
  if (query.data?.status === "active") {
    return <ListingCard listing={query.data} />;
  }
  return (
    <QueryFallback
      isCompact
      query={query}
      empty={
        <Notice
          icon="pricetag-outline"
          title={t(query.data?.status === "sold" ? "listings.sold" : "listings.removed")}
        />
      }
      skeleton={
        <Skeleton>
          <SkeletonBlock height={148} borderRadius={radius.card} />
        </Skeleton>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderLeftWidth: 4, borderLeftColor: colors.accent },
  header: { flexWrap: "wrap", justifyContent: "space-between" },
  badge: { alignSelf: "center" },
  tags: { flexWrap: "wrap" },
  tagLabel: { flexShrink: 1 },
  tag: {
    maxWidth: "100%",
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
});
