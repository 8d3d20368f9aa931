import { registerRootComponent } from "expo";
import { DevApp } from "../DevApp";
import { createBrowserServices, EMULATOR_HOST } from "./createBrowserServices";
import { MAX_PHONE_WIDTH, PhoneFrame } from "./PhoneFrame";
import "./preview.css";

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const services = createBrowserServices();
  registerRootComponent(() => <DevApp services={services} host={EMULATOR_HOST} />);
}
