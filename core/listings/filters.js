import { ALL_FRANCE, isAllFrance } from "@core/areas/area";

export const NO_PRICE_RANGE = { minPrice: null, maxPrice: null };
export const NO_FILTERS = { area: ALL_FRANCE, category: null, ...NO_PRICE_RANGE };

export function hasPriceRange({ minPrice, maxPrice }) {
  return Boolean(minPrice || maxPrice);
}

export function hasFilters(filters) {
  return !isAllFrance(filters.area) || filters.category !== null || hasPriceRange(filters);
}
