import { Chip } from "@core/components/ui/Chip";
import { spacing } from "@themes";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { suggestMakes } from "../makes";

export function MakeSuggestions({ form }) {
  const [category, typedMake] = useWatch({ control: form.control, name: ["category", "make"] });
  const makes = suggestMakes(category, typedMake);

  function selectMake(make) {
    form.setValue("make", make, { shouldDirty: true, shouldValidate: true });
    form.setFocus("model");
  }

  if (makes.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {makes.map((make) => (
        <Chip key={make} label={make} role="button" aria-checked={undefined} onPress={() => selectMake(make)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
