import { Photo } from "@core/components/ui/Photo";
import { Touchable } from "@core/components/ui/Touchable";
import { useNavigation } from "@react-navigation/native";
import { radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

export function ListingPhotos({ urls }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      {urls.map((url, index) => (
        <Touchable
          key={url}
          label={t("listings.photoLabel", { position: index + 1, total: urls.length })}
          onPress={() => navigation.navigate("PhotoViewer", { urls, index })}
        >
          <Photo url={url} style={styles.photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  photo: { width: 124, height: 93, borderRadius: radius.field },
});
