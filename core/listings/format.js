import { formatNumber } from "@core/i18n/format";

/** "15 000 €" */
export function formatPrice(priceEur) {
  return `${formatNumber(priceEur)}\u00a0€`;
}

/** "18 200 km" */
export function formatMileage(mileageKm) {
  return `${formatNumber(mileageKm)}\u00a0km`;
}
