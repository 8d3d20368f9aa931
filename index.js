import { createDeviceServices } from "@core/device/createDeviceServices";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { App } from "./app/App";

SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
