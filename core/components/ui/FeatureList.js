import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";

/** One row per key of `iconsByKey`, with the `title` and `message` translations under `<textKey>.<key>`. */
export function FeatureList({ textKey, iconsByKey, iconColor }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {Object.entries(iconsByKey).map(([key, icon]) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} color={iconColor} />}
          title={t(`${textKey}.${key}.title`)}
          subtitle={t(`${textKey}.${key}.message`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
});
