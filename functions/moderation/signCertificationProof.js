import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";
import { signMediaUrl } from "../media/signMediaUrl.js";
import { getRequestReference } from "./certificationRequests.js";

export async function signCertificationProof(context, { applicantId }) {
  const request = await findDocument(getRequestReference(context.db, applicantId));
  if (!request?.proof_url) {
    throw new CommandError("not_found", `applicantId ${applicantId} has no request with a proof_url`);
  }
  return { url: await signMediaUrl(context, request.proof_url) };
}
