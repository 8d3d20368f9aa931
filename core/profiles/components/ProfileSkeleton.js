import { Row } from "@core/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { radius, sizes, spacing } from "@themes";
import { StyleSheet } from "react-native";

function BlockPair({ height }) {
  return (
    <Row>
      <SkeletonBlock height={height} borderRadius={radius.card} style={styles.half} />
      <SkeletonBlock height={height} borderRadius={radius.card} style={styles.half} />
    </Row>
  );
}

export function ProfileSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={102} height={102} borderRadius={radius.full} />
      <SkeletonBlock width="45%" height={34} />
      <SkeletonBlock width="55%" />
      <SkeletonBlock height={40} />
      <BlockPair height={sizes.field} />
      <SkeletonBlock height={sizes.field} borderRadius={radius.card} />
      <BlockPair height={190} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: 60, paddingHorizontal: spacing.lg },
  half: { flex: 1 },
});
