import { Text } from "@core/components/ui/Text";
import { useServices } from "@core/lib/services";
import { colors, radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function ClusterMarker({ count, center, onPress }) {
  const { t } = useTranslation();
  const { Marker } = useServices().maps;
  return (
    <Marker
      coordinate={center}
      anchor={CENTER_ANCHOR}
      appearanceKey={count}
      accessibilityLabel={t("map.cluster", { count })}
      onPress={onPress}
    >
      <View style={styles.halo}>
        <View style={styles.bubble}>
          <Text variant="subtitle" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 5, borderRadius: radius.full, backgroundColor: colors.accentHalo },
  bubble: {
    minWidth: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
});
