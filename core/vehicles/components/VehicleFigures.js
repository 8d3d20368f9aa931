import { Figures } from "@core/components/ui/Figures";
import { formatNumber } from "@core/i18n/format";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const FIELDS_IN_DISPLAY_ORDER = ["power_hp", "torque_nm", "zero_to_100_s", "top_speed_kmh"];
const FIELDS_BY_PRIORITY = ["power_hp", "zero_to_100_s", "top_speed_kmh", "torque_nm"];

export function hasFigures(vehicle) {
  return FIELDS_BY_PRIORITY.some((field) => vehicle[field]);
}

/** The performance figures that `vehicle` has, at most `maxCount` of them. */
export function VehicleFigures({ vehicle, maxCount }) {
  const { t } = useTranslation();
  const visibleFields = FIELDS_BY_PRIORITY.filter((field) => vehicle[field]).slice(0, maxCount);
  const figures = FIELDS_IN_DISPLAY_ORDER.filter((field) => visibleFields.includes(field)).map((field) => ({
    value: formatNumber(vehicle[field]),
    unit: t(`vehicles.units.${field}`),
    label: t(`vehicles.figures.${field}`),
  }));
  return figures.length > 0 ? <Figures figures={figures} align="left" style={styles.figures} /> : null;
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap" },
});
