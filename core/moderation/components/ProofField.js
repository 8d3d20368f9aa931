import { ErrorText, Field } from "@core/components/form/Field";
import { Button } from "@core/components/ui/Button";
import { Photo } from "@core/components/ui/Photo";
import { Text } from "@core/components/ui/Text";
import { translateError } from "@core/lib/toast";
import { UploadOverlay } from "@core/media/components/UploadOverlay";
import { useMediaPicker } from "@core/media/useMediaPicker";
import { colors, radius } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export function ProofField({ uploads }) {
  const { t } = useTranslation();
  const { showPhotoMenu } = useMediaPicker();
  const [proof] = uploads.items;
  const label = t("moderation.certification.proof");

  function openMenu() {
    showPhotoMenu({ title: label, onFile: uploads.setFile, onRemove: proof && (() => uploads.removeItem(proof)) });
  }

  return (
    <Field label={label} hint={t("form.optional")}>
      {proof && (
        <View style={styles.frame}>
          <Photo url={proof.previewUrl} contentFit="contain" style={styles.photo} />
          <UploadOverlay item={proof} onRetry={uploads.retryItem} />
        </View>
      )}
      {proof?.error && <ErrorText>{translateError(proof.error)}</ErrorText>}
      <Button
        isCompact
        variant="secondary"
        icon="camera"
        label={t(proof ? "media.changePhoto" : "media.addPhoto")}
        onPress={openMenu}
      />
      <Text variant="caption" color={colors.textSecondary}>
        {t("moderation.certification.proofHint")}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.field, overflow: "hidden" },
  photo: { height: 156 },
});
