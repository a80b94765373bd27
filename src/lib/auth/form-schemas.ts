import { object, string } from "yup";

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = string()
  .trim()
  .required("Enter your email address.")
  .email("Enter a valid email address.");

const passwordSchema = string().required("Enter your password.");

const newPasswordSchema = string()
  .required("Choose a password.")
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

const codeSchema = string().trim().required("Enter the code.");

export const signInSchema = object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = object({ email: emailSchema });
export const resetConfirmationSchema = object({ code: codeSchema, password: newPasswordSchema });
export const backupCodeSchema = object({ code: codeSchema });
export const passwordConfirmationSchema = object({ password: passwordSchema });
export const passwordChangeSchema = object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
