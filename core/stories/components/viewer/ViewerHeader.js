import { BackButton } from "@core/components/layout/BackButton";
import { Avatar } from "@core/components/ui/Avatar";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { useNow } from "@core/lib/useNow";
import { CertifiedBadge } from "@core/profiles/components/CertifiedBadge";
import { useProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { roundDuration } from "../../format";

/** The author, the age of the story once `createdAt` is known, the buttons in `children` and the close button. */
export function ViewerHeader({ authorId, createdAt, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: author } = useProfile(authorId);
  const age = roundDuration(useNow() - createdAt);
  return (
    <Row gap={0} style={styles.header}>
      <Touchable
        label={author ? undefined : t("stories.viewer.openProfile")}
        onPress={() => navigation.push("Profile", { userId: authorId })}
        style={styles.author}
      >
        <Avatar user={author} size={36} />
        <Text variant="strong" numberOfLines={1} style={styles.handle}>
          {author?.handle}
        </Text>
        {author?.certified && <CertifiedBadge />}
        {createdAt !== undefined && <Text>{`${age.value}\u00a0${age.unit}`}</Text>}
      </Touchable>
      {children}
      <BackButton isModal />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm },
  author: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
  handle: { flexShrink: 1 },
});
