import { Card } from "@core/components/ui/Card";
import { Figures } from "@core/components/ui/Figures";
import { formatDate, formatNumber } from "@core/i18n/format";
import { useNow } from "@core/lib/useNow";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useTranslation } from "react-i18next";
import { roundDuration } from "../../format";

export function StoryFigures({ story }) {
  const { t } = useTranslation();
  const now = useNow();
  const remainingTime = roundDuration(story.expires_at - now);
  const figures = [
    { value: formatNumber(story.view_count), label: t("stories.stats.views", { count: story.view_count }) },
    { value: formatNumber(story.like_count), label: t("stories.stats.likes", { count: story.like_count }) },
    isStoryActive(story, now)
      ? { ...remainingTime, label: t("stories.stats.remaining", { count: remainingTime.value }) }
      : { value: formatDate(story.expires_at, { style: "dayMonth" }), label: t("stories.stats.expired") },
  ];
  const summary = figures.map(({ value, unit, label }) => [value, unit, label].filter(Boolean).join(" ")).join(", ");
  return (
    <Card accessible role="group" aria-label={summary}>
      <Figures figures={figures} />
    </Card>
  );
}
