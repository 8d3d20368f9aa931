import { parseSnapshot } from "../../lib/documents.js";
import { buildMainVehicle } from "../../vehicles/mainVehicle.js";

export const vehicleTarget = {
  ownerField: "owner_id",

  getReference: ({ db }, { targetId }) => db.doc(`vehicles/${targetId}`),

  selectContent: ({ make, model, description, photo_urls }) => ({
    title: `${make} ${model}`,
    text: description,
    image_urls: photo_urls,
  }),

  async syncVisibility({ db }, transaction, changedVehicle) {
    const { id, owner_id: ownerId } = changedVehicle;
    const { docs: snapshots } = await transaction.get(db.collection("vehicles").where("owner_id", "==", ownerId));
    const visibleVehicles = snapshots
      .map((snapshot) => (snapshot.id === id ? changedVehicle : parseSnapshot(snapshot)))
      .filter((vehicle) => !vehicle.is_hidden)
      .sort((first, second) => first.created_at - second.created_at);

    transaction.update(db.doc(`users/${ownerId}`), {
      vehicle_count: visibleVehicles.length,
      main_vehicle: visibleVehicles.length > 0 ? buildMainVehicle(visibleVehicles[0]) : null,
    });
  },

  listDependents: (db, vehicleId) => [
    { targetType: "listing", query: db.collection("listings").where("vehicle_id", "==", vehicleId) },
  ],
};
