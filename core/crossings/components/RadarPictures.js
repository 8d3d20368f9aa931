import classicCarPicture from "@assets/radar/classic-car.webp";
import motorcyclePicture from "@assets/radar/motorcycle.webp";
import rallyCarPicture from "@assets/radar/rally-car.webp";
import { Photo } from "@core/components/ui/Photo";
import { colors, radius } from "@themes";
import { StyleSheet } from "react-native";

/** Three vehicles placed on the discs of a Halo. */
export function RadarPictures() {
  return (
    <>
      <Photo fallback={rallyCarPicture} style={[styles.picture, styles.topLeft]} />
      <Photo fallback={motorcyclePicture} style={[styles.picture, styles.right]} />
      <Photo fallback={classicCarPicture} style={[styles.picture, styles.bottomLeft]} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: "absolute",
    width: "23%",
    height: "23%",
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.full,
  },
  topLeft: { top: "10%", left: "3%" },
  right: { top: "26%", right: 0 },
  bottomLeft: { bottom: "4%", left: "18%" },
});
