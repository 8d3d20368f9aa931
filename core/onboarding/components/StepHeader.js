import { BackButton } from "@core/components/layout/BackButton";
import { Button } from "@core/components/ui/Button";
import { Row } from "@core/components/ui/Row";
import { colors, radius, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export function StepHeader({ stepIndex, stepCount, onSkip }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.header}>
      <View style={styles.leading}>{stepIndex > 0 && <BackButton />}</View>
      <Row
        accessible
        role="progressbar"
        aria-label={t("onboarding.progress", { step: stepIndex + 1, total: stepCount })}
        gap={spacing.xs}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (value, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <Button variant="quiet" label={t("onboarding.skip")} onPress={onSkip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingLeft: spacing.xs },
  leading: { minWidth: spacing.md },
  progress: { flex: 1 },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});
