import { QueryFallback } from "@core/components/layout/QueryFallback";
import { EmptyState } from "@core/components/ui/EmptyState";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

const SKELETON_WIDTHS = ["55%", "70%", "40%", "62%", "48%"];

/** A chat without messages. With `onAskAvailability`, it suggests a first question about the pinned listing. */
export function ChatFallback({ query, canWrite, onAskAvailability }) {
  const { t } = useTranslation();
  const question = t("messages.availabilityQuestion");
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <QueryFallback
        isCompact
        query={query}
        skeleton={
          <Skeleton style={styles.skeleton}>
            {SKELETON_WIDTHS.map((width, index) => (
              <SkeletonBlock
                key={width}
                width={width}
                height={42}
                borderRadius={radius.card}
                style={index % 2 === 1 && styles.own}
              />
            ))}
          </Skeleton>
        }
        empty={
          <EmptyState
            isCompact
            icon="chatbubbles-outline"
            title={t(canWrite ? "messages.emptyChat.title" : "messages.emptyChat.closedTitle")}
            message={canWrite && t("messages.emptyChat.message")}
            action={
              canWrite &&
              onAskAvailability && { label: question, variant: "secondary", onPress: () => onAskAvailability(question) }
            }
          />
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { flexGrow: 1, justifyContent: "flex-end", padding: spacing.lg },
  own: { alignSelf: "flex-end" },
});
