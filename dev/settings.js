// The "demo-" prefix makes the Firebase CLI and SDKs stay away from real projects.
export const PROJECT_ID = "demo-pleins-phares";
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: "demo-api-key", appId: "demo-app-id" };

export const LOOPBACK_HOST = "127.0.0.1";
// The emulator ports are also declared in firebase.dev.json.
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, media: 9199, expo: 8081 };
