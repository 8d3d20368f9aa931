import { APP_SCHEME } from "../functions/domain/appLinks.js";
import { getFunctionUrl } from "./emulators/restClient.js";
import { LOOPBACK_HOST, PORTS } from "./settings.js";

/** Sample settings of the share function. Its pages open the browser preview or, with `--lan`, the phone's app. */
export function getShareSettings() {
  const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
  return {
    baseUrl: `${getFunctionUrl(host, "share")}/`,
    appUrlPrefix: host === LOOPBACK_HOST ? `http://localhost:${PORTS.expo}/` : `${APP_SCHEME}://`,
    contactEmail: "contact@pleinsphares.example",
    appleTeamId: "ABCDE12345",
    androidCertificateFingerprints: [Array(32).fill("AB").join(":")],
    appStoreUrl: "https://app-store.example/pleins-phares",
    playStoreUrl: "https://play-store.example/pleins-phares",
  };
}
