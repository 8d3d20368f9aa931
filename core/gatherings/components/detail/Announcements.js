import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Section } from "@core/components/ui/Section";
import { Text } from "@core/components/ui/Text";
import { formatElapsedTime } from "@core/i18n/format";
import { useNow } from "@core/lib/useNow";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function Announcements({ announcements }) {
  const { t } = useTranslation();
  const now = useNow();
  if (announcements.length === 0) {
    return null;
  }
  return (
    <Section title={t("gatherings.announcements.title")}>
      {announcements.map(({ id, text, created_at }) => (
        <Card key={id} style={styles.card}>
          <Row gap={6}>
            <Icon name="megaphone" size={16} color={colors.accent} />
            <Text variant="overline" color={colors.accent}>
              {formatElapsedTime(created_at, now)}
            </Text>
          </Row>
          <Text selectable>{text}</Text>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
