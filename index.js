import { createDeviceServices } from "@core/device/createDeviceServices";
import { registerRootComponent } from "expo";
import { App } from "./app/App";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
