import { spacing } from "@themes";
import { StyleSheet } from "react-native";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";

/** Chips above a list, of which exactly one is selected. `options` is a list of `{ value, label, leading? }`. */
export function FilterChips({ options, value, onChange }) {
  return (
    <ChipRow style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
