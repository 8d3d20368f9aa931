import { Card } from "@core/components/ui/Card";
import { Icon } from "@core/components/ui/Icon";
import { Photo } from "@core/components/ui/Photo";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatCount, formatElapsedTime } from "@core/i18n/format";
import { useNavigation } from "@react-navigation/native";
import { colors, radius, spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ICONS_BY_TARGET_TYPE } from "../appearance";
import { summarizeReports } from "../format";
import { needsSignedMedia } from "../service";
import { useHandle } from "../useHandle";

function CaseThumbnail({ moderationCase }) {
  const [url] = moderationCase.content.image_urls;
  // The public URL of a photo stops working once its author deletes it or its story expires.
  const [failedUrl, setFailedUrl] = useState(null);
  return url && url !== failedUrl && !needsSignedMedia(moderationCase) ? (
    <Photo url={url} onError={() => setFailedUrl(url)} style={styles.thumbnail} />
  ) : (
    <View style={[styles.thumbnail, styles.placeholder]}>
      <Icon name={ICONS_BY_TARGET_TYPE[moderationCase.target_type]} size={32} color={colors.textSecondary} />
    </View>
  );
}

export function CaseRow({ moderationCase, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: caseId, target_type: targetType, content } = moderationCase;
  const handle = useHandle(moderationCase.owner_id);
  const { reportCount, reasons } = summarizeReports(moderationCase);
  const typeName = t(`moderation.targetTypes.${targetType}`);
  const title = content.title || content.text || t(`messages.kinds.${content.voice_note ? "voice" : "photo"}`);
  const summary = moderationCase.status === "hidden" ? moderationCase.decision_reason : reasons;
  const attribution = `${handle} · ${formatElapsedTime(moderationCase.updated_at, now)}`;

  return (
    <Touchable
      label={[typeName, reportCount, title, summary, attribution].filter(Boolean).join(", ")}
      accessibilityHint={t("moderation.case.reportCount", { count: reportCount })}
      onPress={() => navigation.push("ModerationCase", { caseId })}
    >
      <Card style={styles.card}>
        <CaseThumbnail moderationCase={moderationCase} />
        <View style={styles.texts}>
          <Row gap={spacing.xs}>
            <Text variant="overline" color={colors.accent} style={styles.typeName}>
              {typeName}
            </Text>
            {reportCount > 0 && (
              <>
                <Icon name="flag" size={14} color={colors.danger} />
                <Text variant="label" color={colors.danger}>
                  {formatCount(reportCount)}
                </Text>
              </>
            )}
          </Row>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {summary}
          </Text>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {attribution}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingRight: spacing.md },
  thumbnail: { width: 92, height: 92, borderRadius: radius.field },
  placeholder: { alignItems: "center", justifyContent: "center", backgroundColor: colors.surfaceRaised },
  texts: { flex: 1, gap: 2 },
  typeName: { flex: 1 },
});
