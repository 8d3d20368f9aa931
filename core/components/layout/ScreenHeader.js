import { sizes, spacing } from "@themes";
import { StyleSheet, View } from "react-native";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { BackButton } from "./BackButton";

/** The header of a stack screen: a centred title between the back button and an optional icon button. */
export function ScreenHeader({ title, isModal, leading = <BackButton isModal={isModal} />, trailing }) {
  return (
    <Row style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Text variant="title" role="heading" align="center" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: spacing.xs + 2 },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
