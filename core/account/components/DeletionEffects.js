import { Card } from "@core/components/ui/Card";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";

const ICONS_BY_EFFECT = { erased: "trash-outline", cancelled: "calendar-outline", anonymized: "chatbubbles-outline" };

export function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(ICONS_BY_EFFECT).map(([effect, icon]) => (
        <ListRow
          key={effect}
          leading={<IconTile icon={icon} color={colors.danger} />}
          title={t(`account.deletion.effects.${effect}.title`)}
          subtitle={t(`account.deletion.effects.${effect}.message`)}
        />
      ))}
    </Card>
  );
}
