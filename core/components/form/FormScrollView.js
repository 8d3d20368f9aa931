import { spacing } from "@themes";
import { createContext, use, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Keeps the focused input and its error clear of the submit bar, which rides above the keyboard.
const KEYBOARD_OFFSET = 124;

const ScrollContext = createContext(null);

export function FormScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (x, y) => scrollViewRef.current.scrollTo({ y: y - spacing.xxl }));
  }

  return (
    <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** react-hook-form calls `focus` on the first invalid field; this gives that method to a control that is not a text input. */
export function ScrollTarget({ ref, ...props }) {
  const scrollToView = use(ScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  return <View ref={viewRef} collapsable={false} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
