import * as z from "zod";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z.string().trim().toLowerCase().min(1, "email_required").pipe(z.email("email_invalid"));
const currentPasswordSchema = z.string().min(1, "password_required");
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, "password_too_short")
  .max(MAX_PASSWORD_LENGTH, "too_long");

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetPasswordSchema = z.object({ email: emailSchema });

export const confirmPasswordSchema = z.object({ password: currentPasswordSchema });

export const changePasswordSchema = z
  .object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema })
  .refine(({ currentPassword, newPassword }) => newPassword !== currentPassword, {
    path: ["newPassword"],
    message: "password_unchanged",
  });
