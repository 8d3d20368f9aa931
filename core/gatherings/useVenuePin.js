import { useServices } from "@core/lib/services";
import { findDepartment } from "@pleins-phares/functions/domain/areas";
import { hasVenueChanged } from "@pleins-phares/functions/domain/gatheringChanges";
import { computeDistanceKm, getBoundsCenter } from "@pleins-phares/functions/domain/geometry";
import { useRef } from "react";

// A geocoder result farther than this is a street of the same name in another town.
const MAX_GEOCODING_OFFSET_KM = 15;

/** Returns the functions that place the pin of the gathering `form`. The geocoder never overrides the organiser. */
export function useVenuePin(form) {
  const { location } = useServices();
  const isPlacedByUserRef = useRef(false);

  function setValues(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors(Object.keys(values));
  }

  async function geocodeVenue() {
    const venue = form.getValues();
    if (!venue.dept || !venue.address || !hasVenueChanged(form.formState.defaultValues, venue)) {
      return;
    }
    const point = await location.geocodeAddress(`${venue.address}, ${venue.postal_code} ${venue.commune}`);
    if (point && !isPlacedByUserRef.current && computeDistanceKm(point, form.getValues()) <= MAX_GEOCODING_OFFSET_KM) {
      setValues(point);
    }
  }

  function selectCommune({ name, ...departmentAndPoint }) {
    isPlacedByUserRef.current = false;
    setValues({ commune: name, ...departmentAndPoint });
    geocodeVenue();
  }

  function centerOnDepartment(dept) {
    setValues(getBoundsCenter(findDepartment(dept).bounds));
  }

  function movePin(point) {
    isPlacedByUserRef.current = true;
    setValues(point);
  }

  return { geocodeVenue, selectCommune, centerOnDepartment, movePin };
}
