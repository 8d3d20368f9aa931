import { matchesSearch } from "@pleins-phares/functions/domain/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { EmptyState } from "./EmptyState";
import { OptionRow } from "./OptionRow";
import { SearchInput } from "./SearchInput";
import { Sheet } from "./Sheet";

const INITIAL_ROW_COUNT = 16;

/**
 * A sheet that picks one of `options`, a list of `{ key, label, leading?, keywords? }`, and then closes.
 * With `searchLabel` it is searchable by label and keywords.
 */
export function PickerSheet({ title, searchLabel, options, selectedKey, onSelect, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const matchingOptions = options.filter(({ label, keywords = "" }) =>
    matchesSearch(`${label} ${keywords}`, searchText),
  );

  function selectOption(option) {
    onClose();
    onSelect(option);
  }

  return (
    <Sheet title={title} isTall={Boolean(searchLabel)} onClose={onClose}>
      {searchLabel && <SearchInput label={searchLabel} value={searchText} onChangeText={setSearchText} />}
      <FlatList
        role="radiogroup"
        data={matchingOptions}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <OptionRow
            label={item.label}
            leading={item.leading}
            isSelected={item.key === selectedKey}
            onPress={() => selectOption(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState isCompact icon="search" title={t("common.noResult")} message={t("common.noResultHint")} />
        }
      />
    </Sheet>
  );
}
