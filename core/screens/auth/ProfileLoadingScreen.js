import { useSignOut } from "@core/auth/hooks";
import { QueryFallback } from "@core/components/layout/QueryFallback";
import { Screen } from "@core/components/layout/Screen";
import { IconButton } from "@core/components/ui/IconButton";
import { Logo } from "@core/components/ui/Logo";
import { Row } from "@core/components/ui/Row";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

/** Shown until the profile `query` of an account that has no stored cache has loaded. */
export default function ProfileLoadingScreen({ query }) {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();
  return (
    <Screen>
      <Row style={styles.header}>
        <Logo />
        {!query.isFetching && (
          <IconButton icon="log-out-outline" label={t("auth.signOut.action")} onPress={confirmSignOut} />
        )}
      </Row>
      <QueryFallback query={query} skeleton={<ListSkeleton style={styles.skeleton} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: "space-between", minHeight: sizes.header, paddingHorizontal: spacing.lg },
  skeleton: { padding: spacing.lg },
});
