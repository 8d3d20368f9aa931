import { FieldPair } from "@core/components/form/Field";
import { NumberField } from "@core/components/form/NumberField";
import { Button } from "@core/components/ui/Button";
import { Chip } from "@core/components/ui/Chip";
import { Sheet } from "@core/components/ui/Sheet";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasPriceRange, NO_PRICE_RANGE } from "../filters";
import { formatPriceRange } from "../format";
import { priceRangeFormSchema } from "../formValues";

function PriceSheet({ range, onSelect, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { minPrice: String(range.minPrice ?? ""), maxPrice: String(range.maxPrice ?? "") },
    resolver: zodResolver(priceRangeFormSchema),
  });

  function selectRange(nextRange) {
    onClose();
    onSelect(nextRange);
  }

  return (
    <Sheet title={t("listings.priceFilter.title")} onClose={onClose}>
      <FieldPair>
        <NumberField control={control} name="minPrice" label={t("listings.priceFilter.min")} unit="€" />
        <NumberField control={control} name="maxPrice" label={t("listings.priceFilter.max")} unit="€" />
      </FieldPair>
      <Button label={t("common.apply")} onPress={handleSubmit(selectRange)} />
      {hasPriceRange(range) && (
        <Button variant="link" label={t("listings.priceFilter.clear")} onPress={() => selectRange(NO_PRICE_RANGE)} />
      )}
    </Sheet>
  );
}

/** Edits `range`, which is `{ minPrice, maxPrice }` in euros, with null for no bound. */
export function PriceChip({ range, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSelected = hasPriceRange(range);
  return (
    <>
      <Chip
        hasMenu
        label={isSelected ? formatPriceRange(range) : t("listings.priceFilter.title")}
        isSelected={isSelected}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PriceSheet range={range} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
