import { Icon } from "@core/components/ui/Icon";
import { colors } from "@themes";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { TYPE_APPEARANCES } from "../appearance";

const PIN_WIDTH = 46;
const PIN_HEIGHT = 58;
const UNSELECTED_SCALE = 0.74;

/** Marker props that put the tip of a Pin on its coordinate: `anchor` on Android, `centerOffset` on iOS. */
export const PIN_ANCHOR_PROPS = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_HEIGHT / 2 } };

/** The teardrop of a gathering `type`. Its box keeps one size, so that selecting it does not move the marker. */
export function Pin({ type, isSelected }) {
  const { icon, color } = TYPE_APPEARANCES[type];
  const scale = isSelected ? 1 : UNSELECTED_SCALE;
  return (
    <View style={styles.box}>
      <View>
        <Svg width={PIN_WIDTH * scale} height={PIN_HEIGHT * scale} viewBox={`0 0 ${PIN_WIDTH} ${PIN_HEIGHT}`}>
          <Path
            d="M23 56.5C15 46 1.5 36 1.5 23a21.5 21.5 0 0 1 43 0C44.5 36 31 46 23 56.5z"
            fill={color}
            stroke={colors.background}
            strokeWidth={2}
          />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} size={28 * scale} color={colors.textOnAccent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: PIN_WIDTH, height: PIN_HEIGHT, alignItems: "center", justifyContent: "flex-end" },
  icon: { position: "absolute", width: "100%", aspectRatio: 1, alignItems: "center", justifyContent: "center" },
});
