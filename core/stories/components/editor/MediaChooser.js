import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { useBottomInset } from "@core/components/layout/useBottomInset";
import { Button } from "@core/components/ui/Button";
import { EmptyState } from "@core/components/ui/EmptyState";
import { spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

/** The first step of the editor, until a photo or a video has been picked. */
export function MediaChooser({ pickActions: [libraryAction, ...cameraActions], isPicking }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <ScreenHeader isModal title={t("stories.editor.title")} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          icon="aperture-outline"
          title={t("stories.editor.introTitle")}
          message={t("stories.editor.introMessage")}
        />
        <Button {...libraryAction} isLoading={isPicking} />
        {cameraActions.map((action) => (
          <Button key={action.label} {...action} variant="secondary" disabled={isPicking} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
