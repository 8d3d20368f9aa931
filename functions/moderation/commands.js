import { HOUR_MS, MINUTE_MS } from "../domain/durations.js";
import {
  applicantIdSchema,
  caseIdSchema,
  createReportSchema,
  decideCaseSchema,
  decideCertificationSchema,
  requestCertificationSchema,
  setRoleSchema,
  userDecisionSchema,
} from "../domain/schemas/moderation.js";
import { createReport } from "./createReport.js";
import { decideCase } from "./decideCase.js";
import { decideCertification } from "./decideCertification.js";
import { getCaseDetail } from "./getCaseDetail.js";
import { assertModerator } from "./permissions.js";
import { requestCertification } from "./requestCertification.js";
import { revokeCertification } from "./revokeCertification.js";
import { setRole } from "./setRole.js";
import { signCertificationProof } from "./signCertificationProof.js";
import { suspendUser } from "./suspendUser.js";

const rateLimit = { maxCallCount: 20, windowMs: HOUR_MS };

function buildModeratorCommand(handler, schema) {
  return {
    schema,
    rateLimit: { maxCallCount: 60, windowMs: MINUTE_MS },
    handler(context, input) {
      assertModerator(context);
      return handler(context, input);
    },
  };
}

export const moderationCommands = {
  createReport: { handler: createReport, schema: createReportSchema, rateLimit },
  requestCertification: { handler: requestCertification, schema: requestCertificationSchema, rateLimit },
  getCaseDetail: buildModeratorCommand(getCaseDetail, caseIdSchema),
  decideCase: buildModeratorCommand(decideCase, decideCaseSchema),
  suspendUser: buildModeratorCommand(suspendUser, userDecisionSchema),
  signCertificationProof: buildModeratorCommand(signCertificationProof, applicantIdSchema),
  decideCertification: buildModeratorCommand(decideCertification, decideCertificationSchema),
  revokeCertification: buildModeratorCommand(revokeCertification, userDecisionSchema),
  setRole: buildModeratorCommand(setRole, setRoleSchema),
};
