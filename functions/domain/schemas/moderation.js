import * as z from "zod";
import {
  MAX_CERTIFICATION_REASON_LENGTH,
  MAX_DECISION_REASON_LENGTH,
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  ROLES,
} from "../moderation.js";
import { buildTextSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

export const createReportSchema = z
  .strictObject({
    targetType: z.enum(["user", "gathering", "story", "vehicle", "listing", "message"]),
    targetId: idSchema,
    ownerId: idSchema,
    reason: z.enum(REPORT_REASONS, "report_reason_required"),
    details: buildTextSchema({ maxLength: MAX_REPORT_DETAILS_LENGTH }),
  })
  .refine(({ reason, details }) => reason !== "other" || details !== "", {
    path: ["details"],
    message: "report_details_required",
  });

export const decisionReasonSchema = z.strictObject({
  reason: buildTextSchema({ minLength: 1, maxLength: MAX_DECISION_REASON_LENGTH }),
});

export const caseIdSchema = z.strictObject({ caseId: idSchema });

export const decideCaseSchema = z.discriminatedUnion("action", [
  decisionReasonSchema.extend({ caseId: idSchema, action: z.literal("hide") }),
  caseIdSchema.extend({ action: z.enum(["dismiss", "restore"]) }),
]);

export const userDecisionSchema = decisionReasonSchema.extend({ otherUserId: idSchema });

export const setRoleSchema = z.strictObject({ otherUserId: idSchema, role: z.enum(ROLES) });

export const certificationReasonSchema = z.strictObject({
  reason: buildTextSchema({ minLength: 1, maxLength: MAX_CERTIFICATION_REASON_LENGTH }),
});

export const requestCertificationSchema = certificationReasonSchema.extend({
  requestId: idSchema,
  proofUrl: mediaUrlSchema.nullable(),
});

export const applicantIdSchema = z.strictObject({ applicantId: idSchema });

export const decideCertificationSchema = z.discriminatedUnion("status", [
  applicantIdSchema.extend({ status: z.literal("approved") }),
  decisionReasonSchema.extend({ applicantId: idSchema, status: z.literal("refused") }),
]);
