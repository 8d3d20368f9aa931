import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";

/** A control under its label. `hint` is shown beside the label, and the react-hook-form `error` under the control. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Row style={styles.header}>
        <Text variant="caption" color={colors.textSecondary} aria-hidden>
          {label}
        </Text>
        {hint && (
          <Text variant="caption" color={colors.textSecondary}>
            {hint}
          </Text>
        )}
      </Row>
      {children}
      <FieldError error={error} />
    </View>
  );
}

/** `error.message` is a key of the `errors` translations. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  return error ? <ErrorText>{t([`errors.${error.message}`, "errors.invalid_value"])}</ErrorText> : null;
}

export function ErrorText({ children }) {
  return (
    <Row gap={6} style={styles.error}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <Text role="alert" variant="caption" color={colors.danger} style={styles.errorText}>
        {children}
      </Text>
    </Row>
  );
}

/** Two fields side by side, of equal width. */
export function FieldPair({ children: [firstField, secondField] }) {
  return (
    <Row style={styles.pair}>
      <View style={styles.half}>{firstField}</View>
      <View style={styles.half}>{secondField}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  header: { flexWrap: "wrap", rowGap: 0, justifyContent: "space-between" },
  error: { alignItems: "flex-start" },
  errorText: { flex: 1 },
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});
