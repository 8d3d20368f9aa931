import { i18n } from "@core/i18n";
import { formatNumber } from "@core/i18n/format";

/** "15 000 €" */
export function formatPrice(priceEur) {
  return `${formatNumber(priceEur)}\u00a0€`;
}

/** "18 200 km" */
export function formatMileage(mileageKm) {
  return `${formatNumber(mileageKm)}\u00a0km`;
}

/** "Dès 5 000 €", "Jusqu’à 10 000 €" or "5 000 – 10 000 €". At least one bound is set. */
export function formatPriceRange({ minPrice, maxPrice }) {
  if (!maxPrice) {
    return i18n.t("listings.priceFilter.from", { price: formatPrice(minPrice) });
  }
  if (!minPrice) {
    return i18n.t("listings.priceFilter.upTo", { price: formatPrice(maxPrice) });
  }
  return `${formatNumber(minPrice)} – ${formatPrice(maxPrice)}`;
}
