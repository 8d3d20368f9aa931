// Grants or revokes the moderator role with the operator's Application Default Credentials.
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { ROLES } from "../functions/domain/moderation.js";
import { setRole } from "../functions/moderation/setRole.js";

async function runScript([projectId, email, role]) {
  if (!ROLES.includes(role)) {
    throw new Error(`Usage: node scripts/setRole.js <project id> <e-mail> <${ROLES.join("|")}>`);
  }
  const app = initializeApp({ projectId });
  const context = { db: getFirestore(app), auth: getAuth(app), userId: null, now: new Date() };
  const { uid } = await context.auth.getUserByEmail(email).catch((error) => {
    throw new Error(`lookup of email ${email} in projectId ${projectId} failed: ${error.message}`);
  });
  await setRole(context, { otherUserId: uid, role });
  console.log(`${email} (userId ${uid}) now has the role ${role}`);
}

await runScript(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
