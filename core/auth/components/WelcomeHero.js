import welcomeImage from "@assets/welcome.webp";
import { Logo } from "@core/components/ui/Logo";
import { Photo } from "@core/components/ui/Photo";
import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// At a smaller height, the texts overlap the mountains and the car of the picture.
const MIN_HEIGHT = 370;

export function WelcomeHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { minHeight: insets.top + MIN_HEIGHT, paddingTop: insets.top + spacing.md }]}>
      <Photo fallback={welcomeImage} style={styles.image} />
      <LinearGradient colors={[colors.background, colors.backgroundTransparent]} style={styles.topShade} />
      <LinearGradient colors={[colors.backgroundTransparent, colors.background]} style={styles.bottomShade} />
      <Logo isLarge />
      <Text variant="strong" align="center">
        {t("auth.tagline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingHorizontal: spacing.lg, overflow: "hidden" },
  image: { position: "absolute", top: 30, left: 0, right: 0, bottom: -120, backgroundColor: colors.background },
  topShade: { position: "absolute", top: 0, left: 0, right: 0, height: 300 },
  bottomShade: { position: "absolute", bottom: 0, left: 0, right: 0, height: 72 },
});
