import { Text } from "@core/components/ui/Text";
import { colors, spacing } from "@themes";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { GatheringCover } from "../GatheringCover";
import { TypeBadge } from "../TypeBadge";

const TITLE_OVERLAP = 72;
const MAX_DISPLAY_TITLE_LENGTH = 48;
// The shade is opaque from the title down, so that no line of the photo runs through the text.
const SHADE_LOCATIONS = [0, 0.58];

export function GatheringHero({ gathering }) {
  return (
    <View>
      <View>
        <GatheringCover gathering={gathering} rendition="medium" style={styles.cover} />
        <LinearGradient
          colors={[colors.backgroundTransparent, colors.background]}
          locations={SHADE_LOCATIONS}
          style={styles.shade}
        />
      </View>
      <View style={styles.texts}>
        <TypeBadge type={gathering.type} />
        <Text
          variant={gathering.title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}
          role="heading"
          selectable
        >
          {gathering.title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 1.2 },
  shade: { position: "absolute", left: 0, right: 0, bottom: -1, height: "35%" },
  texts: { gap: spacing.sm, marginTop: -TITLE_OVERLAP, paddingHorizontal: spacing.lg },
});
