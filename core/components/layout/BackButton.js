import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/IconButton";

/** `isModal` shows a cross instead of a chevron. */
export function BackButton({ isModal = false, isFilled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? "close" : "chevron-back"}
      label={t(isModal ? "common.close" : "common.back")}
      isFilled={isFilled}
      onPress={() => navigation.goBack()}
    />
  );
}
