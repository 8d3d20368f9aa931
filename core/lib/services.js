import { createContext, use } from "react";

/** Holds the backend and the device adapters that the entry point passes to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
