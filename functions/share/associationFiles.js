// iOS and Android read these files to verify that the app may open this host's links.
import { APP_ID, LINK_PATH_PREFIXES } from "../domain/appLinks.js";

export function buildAppleAssociation({ appleTeamId }) {
  const components = LINK_PATH_PREFIXES.map((prefix) => ({ "/": `${prefix}*` }));
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components }] } };
}

export function buildAndroidAssociation({ androidCertificateFingerprints }) {
  return [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
