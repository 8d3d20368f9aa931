import { i18n } from "@core/i18n";
import { formatNumber } from "@core/i18n/format";

export function formatVehicleName({ make, model }) {
  return `${make} ${model}`;
}

/** "2019 · 110 ch", or the year alone when the power is unknown. */
export function formatVehicleSummary({ year, power_hp: powerHp }) {
  return powerHp ? `${year} · ${formatNumber(powerHp)}\u00a0${i18n.t("vehicles.units.power_hp")}` : String(year);
}
