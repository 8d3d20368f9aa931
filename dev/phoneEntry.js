import { createDeviceServices } from "@core/device/createDeviceServices";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { DevApp } from "./DevApp";
import { connectToEmulators } from "./emulators/connectToEmulators";

const [host] = Constants.expoConfig.hostUri.split(":");
const deviceServices = createDeviceServices();
const services = { ...deviceServices, backend: connectToEmulators(deviceServices.backend, host) };

registerRootComponent(() => <DevApp services={services} host={host} />);
