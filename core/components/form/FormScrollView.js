import { spacing } from "@themes";
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Keeps the focused input and its error clear of the submit bar, which rides above the keyboard.
const KEYBOARD_OFFSET = 124;

const ScrollContext = createContext(null);

export function FormScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  // An animation would compete with the scrolling that follows the keyboard.
  function scrollToView(view) {
    view.measureLayout(contentRef.current, (x, y) =>
      scrollViewRef.current.scrollTo({ y: y - spacing.xxl, animated: false }),
    );
  }

  return (
    <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/**
 * Takes the `field.ref` of react-hook-form, which calls `focus` on the first invalid field. That scrolls `children`
 * into view if `isInvalid`, once their error is rendered, and then calls `onFocus`.
 */
export function ScrollTarget({ ref, isInvalid = true, onFocus, ...props }) {
  const scrollToView = use(ScrollContext);
  const viewRef = useRef(null);
  const [focusCount, setFocusCount] = useState(0);
  useImperativeHandle(ref, () => ({ focus: () => setFocusCount((count) => count + 1) }));

  const handleFocus = useEffectEvent(() => {
    if (isInvalid) {
      scrollToView?.(viewRef.current);
    }
    onFocus?.();
  });

  useEffect(() => {
    if (focusCount > 0) {
      handleFocus();
    }
  }, [focusCount]);

  return <View ref={viewRef} collapsable={false} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
