import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { CrossingConsent } from "@core/crossings/components/CrossingConsent";
import { useTranslation } from "react-i18next";

export default function CrossingConsentScreen({ navigation }) {
  const { t } = useTranslation();

  function closeScreen() {
    // The user may have closed it while the consent was being saved.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t("tabs.Crossings")} />
      <CrossingConsent onDone={closeScreen} />
    </Screen>
  );
}
