import { Card } from "@core/components/ui/Card";
import { Figures } from "@core/components/ui/Figures";
import { formatCount, formatNumber } from "@core/i18n/format";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

function sumField(vehicles, field) {
  return vehicles.reduce((sum, vehicle) => sum + (vehicle[field] ?? 0), 0);
}

export function GarageTotals({ vehicles }) {
  const { t } = useTranslation();
  const powerHp = sumField(vehicles, "power_hp");
  const likeCount = sumField(vehicles, "like_count");
  const figures = [
    { value: vehicles.length, label: t("vehicles.garage.vehicleCount", { count: vehicles.length }) },
    powerHp > 0 && {
      value: formatNumber(powerHp),
      unit: t("vehicles.units.power_hp"),
      label: t("vehicles.garage.totalPower"),
    },
    { value: formatCount(likeCount), label: t("vehicles.garage.likeCount", { count: likeCount }) },
  ];
  return (
    <Card style={styles.card}>
      <Figures figures={figures.filter(Boolean)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
});
