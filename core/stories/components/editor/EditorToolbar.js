import { BackButton } from "@core/components/layout/BackButton";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CanvasTopBar } from "../CanvasBars";

/** `onOpenSheet` receives "overlay" or "link". */
export function EditorToolbar({ disabled, pickActions, onOpenSheet }) {
  const { t } = useTranslation();
  const { showMenu } = useActionMenu();
  const tools = [
    { icon: "text", label: t("stories.overlay.title"), onPress: () => onOpenSheet("overlay") },
    { icon: "link", label: t("stories.link.title"), onPress: () => onOpenSheet("link") },
    {
      icon: "images-outline",
      label: t("stories.editor.replaceMedia"),
      onPress: () => showMenu({ actions: pickActions }),
    },
  ];
  return (
    <CanvasTopBar>
      <Row style={styles.toolbar}>
        <BackButton isModal isFilled />
        <Row>
          {tools.map((tool) => (
            <IconButton key={tool.icon} isFilled iconSize={22} disabled={disabled} {...tool} />
          ))}
        </Row>
      </Row>
    </CanvasTopBar>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: "space-between", pointerEvents: "box-none" },
});
