import { Text } from "@core/components/ui/Text";
import { formatPlate, MAX_PLATE_LENGTH } from "@pleins-phares/functions/domain/plates";
import { colors, fonts, radius } from "@themes";
import { StyleSheet, TextInput, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

const STAR_COUNT = 12;
const STAR_RING_RADIUS = 8;
const STAR_ANGLES = Array.from({ length: STAR_COUNT }, (value, index) => (2 * Math.PI * index) / STAR_COUNT);
const PLACEHOLDER_COLOR = `${colors.textOnAccent}99`;

/** A text input drawn as a French plate, which inserts the separators as the user types. */
export function PlateInput({ label, isInvalid, onChangeText, ...inputProps }) {
  return (
    <View style={[styles.plate, isInvalid && styles.invalid]}>
      <View aria-hidden style={styles.band}>
        <Svg width={20} height={20} viewBox="-10 -10 20 20">
          {STAR_ANGLES.map((angle) => (
            <Circle
              key={angle}
              cx={STAR_RING_RADIUS * Math.cos(angle)}
              cy={STAR_RING_RADIUS * Math.sin(angle)}
              r={1.1}
              fill={colors.accent}
            />
          ))}
        </Svg>
        <Text variant="subtitle" allowFontScaling={false}>
          F
        </Text>
      </View>
      <TextInput
        aria-label={label}
        placeholder="AA-123-AA"
        placeholderTextColor={PLACEHOLDER_COLOR}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        cursorColor={colors.plateBlue}
        allowFontScaling={false}
        maxLength={MAX_PLATE_LENGTH}
        onChangeText={(text) => onChangeText(formatPlate(text))}
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.band} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: "row",
    height: 64,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.field,
    overflow: "hidden",
  },
  invalid: { borderColor: colors.danger },
  band: { width: 34, alignItems: "center", justifyContent: "space-evenly", backgroundColor: colors.plateBlue },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.condensed,
    fontSize: 38,
    letterSpacing: 1.5,
    textAlign: "center",
    color: colors.textOnAccent,
    backgroundColor: colors.textPrimary,
  },
});
