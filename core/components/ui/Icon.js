import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "@themes";

const MATERIAL_PREFIX = "mdi:";

/** `name` is an Ionicons name, or a MaterialCommunityIcons name prefixed with "mdi:". Icons are decorative. */
export function Icon({ name, size = 22, color = colors.textPrimary, style }) {
  const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Ionicons;
  return <IconSet name={name.replace(MATERIAL_PREFIX, "")} size={size} color={color} style={style} aria-hidden />;
}
