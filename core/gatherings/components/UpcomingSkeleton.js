import { Card } from "@core/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { spacing } from "@themes";
import { StyleSheet, View } from "react-native";

function RowSkeleton() {
  return (
    <Card style={styles.row}>
      <SkeletonBlock width={92} height={92} />
      <View style={styles.lines}>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="80%" height={16} />
        <SkeletonBlock width="35%" />
      </View>
    </Card>
  );
}

/** The shape of the featured card and of the first rows. */
export function UpcomingSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={170} />
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="80%" height={24} />
      </Card>
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
