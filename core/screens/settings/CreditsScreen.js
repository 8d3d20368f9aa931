import { ScrollScreen } from "@core/components/layout/ScrollScreen";
import { ListRow } from "@core/components/ui/ListRow";
import { Text } from "@core/components/ui/Text";
import { showErrorToast } from "@core/lib/toast";
import { SettingsGroup } from "@core/settings/components/SettingsGroup";
import { colors } from "@themes";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

const CREDITS_BY_GROUP = {
  geography: [
    { name: "INSEE, La Poste, IGN, Etalab", licence: "Licence Ouverte", url: "https://www.data.gouv.fr" },
    { name: "GeoNames", licence: "CC BY 4.0", url: "https://www.geonames.org" },
  ],
  fonts: [
    {
      name: "Barlow, Barlow Condensed",
      licence: "The Barlow Project Authors · SIL OFL 1.1",
      url: "https://github.com/jpt/barlow",
    },
  ],
  icons: [
    { name: "Ionicons", licence: "Ionic · MIT", url: "https://ionic.io/ionicons" },
    { name: "Material Design Icons", licence: "Pictogrammers · Apache 2.0", url: "https://pictogrammers.com" },
  ],
};

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t("settings.credits.title")}>
      <Text color={colors.textSecondary}>{t("settings.credits.message")}</Text>
      {Object.entries(CREDITS_BY_GROUP).map(([group, credits]) => (
        <SettingsGroup key={group} title={t(`settings.credits.${group}`)}>
          {credits.map(({ name, licence, url }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={licence}
              onPress={() => openURL(url).catch(showErrorToast)}
            />
          ))}
        </SettingsGroup>
      ))}
    </ScrollScreen>
  );
}
