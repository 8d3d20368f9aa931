import { QueryList } from "@core/components/layout/QueryList";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useFavourites } from "@core/reactions/hooks";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { GatheringRow } from "./GatheringRow";

const EMPTY_ICONS = { gathering_like: "heart", gathering_save: "bookmark" };

/** `type` is "gathering_like" or "gathering_save". */
export function FavouriteGatheringList({ type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useFavourites(type);
  return (
    <QueryList
      query={query}
      items={items}
      renderItem={({ item }) => <GatheringRow gathering={item} />}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[type]}
          title={t(`favourites.${type}.emptyTitle`)}
          message={t(`favourites.${type}.emptyMessage`)}
          action={{ label: t("favourites.browse"), onPress: () => navigation.popTo("Tabs", { screen: "Map" }) }}
        />
      }
    />
  );
}
