import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { ActivityIndicator } from "react-native";

/** A ListRow that starts with an icon. While `isLoading`, it ends in a spinner and ignores presses. */
export function SettingsRow({ icon, isLoading = false, trailing, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} color={rowProps.titleColor} />}
      trailing={isLoading ? <ActivityIndicator color={colors.accent} aria-hidden /> : trailing}
      aria-busy={isLoading}
      disabled={isLoading}
      {...rowProps}
    />
  );
}

/** A SettingsRow that opens the screen `routeName`. */
export function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <SettingsRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
