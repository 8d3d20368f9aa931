import { BackButton } from "@core/components/layout/BackButton";
import { Screen } from "@core/components/layout/Screen";
import { IconButton } from "@core/components/ui/IconButton";
import { Row } from "@core/components/ui/Row";
import { PageCounter, PhotoPager } from "@core/media/components/PhotoPager";
import { ZoomablePhoto } from "@core/media/components/ZoomablePhoto";
import { sizes, spacing } from "@themes";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export default function PhotoViewerScreen({ route }) {
  const { urls, index: initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const size = { width, height };

  function showPhoto(index) {
    setIsZoomed(false);
    pagerRef.current.scrollToIndex({ index });
  }

  return (
    <Screen isFullBleed>
      <PhotoPager
        ref={pagerRef}
        urls={urls}
        size={size}
        initialScrollIndex={initialIndex}
        scrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderPhoto={(url, index) => (
          <ZoomablePhoto
            url={url}
            label={t("photos.position", { position: index + 1, total: urls.length })}
            frameSize={size}
            isZoomed={isZoomed && index === currentIndex}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Row style={[styles.bar, { top: insets.top }]}>
        <BackButton isModal isFilled />
        <IconButton
          isFilled
          icon={isZoomed ? "mdi:magnify-minus-outline" : "mdi:magnify-plus-outline"}
          label={t(isZoomed ? "photos.zoomOut" : "photos.zoomIn")}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
      {urls.length > 1 && (
        <Row style={[styles.bar, { bottom: insets.bottom + spacing.sm }]}>
          <IconButton
            isFilled
            icon="chevron-back"
            label={t("photos.previous")}
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <PageCounter index={currentIndex} count={urls.length} />
          <IconButton
            isFilled
            icon="chevron-forward"
            label={t("photos.next")}
            disabled={currentIndex === urls.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.header,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
