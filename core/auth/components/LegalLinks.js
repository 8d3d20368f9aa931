import { Button } from "@core/components/ui/Button";
import { Row } from "@core/components/ui/Row";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={styles.links}>
      <Button isCompact variant="link" label={t("settings.terms")} onPress={() => navigation.navigate("Terms")} />
      <Button
        isCompact
        variant="link"
        label={t("settings.privacy")}
        onPress={() => navigation.navigate("PrivacyPolicy")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: "wrap", justifyContent: "center" },
});
