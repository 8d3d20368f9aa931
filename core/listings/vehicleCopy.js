/** Returns what `listing` copies from its vehicle, in the shape of a vehicle without figures or likes. */
export function buildVehicleCopy(listing) {
  const { photo_url: photoUrl, ...identity } = listing.vehicle;
  return {
    ...identity,
    id: listing.vehicle_id,
    owner_id: listing.seller_id,
    category: listing.category,
    active_listing_id: listing.id,
    photo_urls: photoUrl ? [photoUrl] : [],
    description: "",
    like_count: 0,
  };
}
