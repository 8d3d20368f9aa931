import CreateVehicleScreen from "./CreateVehicleScreen";
import EditVehicleScreen from "./EditVehicleScreen";
import PhotoViewerScreen from "./PhotoViewerScreen";
import VehicleDetailScreen from "./VehicleDetailScreen";

export const vehicleRoutes = [
  { name: "VehicleDetail", component: VehicleDetailScreen, path: "vehicles/:vehicleId" },
  { name: "CreateVehicle", component: CreateVehicleScreen, isModal: true },
  { name: "EditVehicle", component: EditVehicleScreen, isModal: true },
  // The iOS back swipe would compete with panning a zoomed photo.
  { name: "PhotoViewer", component: PhotoViewerScreen, options: { animation: "fade", gestureEnabled: false } },
];
