// Handles a deletion request received by e-mail, with the operator's Application Default Credentials.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { requestAccountDeletion } from "../functions/account/requestAccountDeletion.js";

async function runScript([projectId, email]) {
  if (!email) {
    throw new Error("Usage: node scripts/deleteAccount.js <project id> <e-mail>");
  }
  const app = initializeApp({ projectId });
  const { uid } = await getAuth(app).getUserByEmail(email);
  await requestAccountDeletion({ db: getFirestore(app), now: new Date() }, uid);
  console.log(`Deletion of ${email} (userId ${uid}) requested; the deployed functions complete it`);
}

await runScript(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
