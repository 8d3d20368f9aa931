import { Touchable } from "@core/components/ui/Touchable";
import { PageCounter, PhotoPager } from "@core/media/components/PhotoPager";
import { ProgressivePhoto } from "@core/media/components/ProgressivePhoto";
import { useNavigation } from "@react-navigation/native";
import { spacing } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { VehiclePhoto } from "./VehiclePhoto";

const ASPECT_RATIO = 1.25;
// Keeps the pressed state from flashing at the start of a swipe.
const PRESS_DELAY_MS = 100;

export function VehicleGallery({ urls, category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const size = { width, height: Math.round(width / ASPECT_RATIO) };

  if (urls.length === 0) {
    return <VehiclePhoto category={category} style={size} />;
  }
  return (
    <View>
      <PhotoPager
        urls={urls}
        size={size}
        onIndexChange={setCurrentIndex}
        renderPhoto={(url, index) => (
          <Touchable
            label={t("photos.position", { position: index + 1, total: urls.length })}
            unstable_pressDelay={PRESS_DELAY_MS}
            onPress={() => navigation.navigate("PhotoViewer", { urls, index })}
            style={size}
          >
            <ProgressivePhoto url={url} rendition="medium" />
          </Touchable>
        )}
      />
      {urls.length > 1 && <PageCounter index={currentIndex} count={urls.length} style={styles.counter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", right: spacing.lg, bottom: spacing.md },
});
