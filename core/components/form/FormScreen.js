import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "../layout/BottomBar";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { Button } from "../ui/Button";
import { FormScrollView } from "./FormScrollView";

/** A scrolling form whose submit button stays above the keyboard. Other props go to ScreenHeader. */
export function FormScreen({ submitLabel, submitVariant, isSubmitting, onSubmit, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <FormScrollView>{children}</FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar>
          <Button
            label={submitLabel}
            variant={submitVariant}
            isLoading={isSubmitting}
            onPress={onSubmit}
            style={styles.submit}
          />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
