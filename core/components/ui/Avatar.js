import { colors, radius } from "@themes";
import { StyleSheet, View } from "react-native";
import { Photo } from "./Photo";
import { Text } from "./Text";

/** Shows the `avatar_url` of a visible `user`, or else the initial of `display_name`. No `user` gives an empty disc. */
export function Avatar({ user, size = 44, rendition, style }) {
  const [initial] = Array.from(user?.display_name ?? "");
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }, style]}>
      {user?.avatar_url && !user.is_hidden ? (
        <Photo url={user.avatar_url} rendition={rendition} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="title"
          color={colors.accent}
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.56 }}
        >
          {initial?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
});
