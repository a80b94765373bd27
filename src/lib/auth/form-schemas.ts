import { object, string } from "yup";

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = string()
  .trim()
  .required("Enter your email address.")
  .email("Enter a valid email address.");

/** An existing account may have an address without a dot in its domain, but a new one may not. */
const newEmailSchema = emailSchema.matches(/\.[a-z][a-z\d-]+$/i, {
  message: "Enter the whole address, such as you@example.com.",
  excludeEmptyString: true,
});

const passwordSchema = string().required("Enter your password.");

const newPasswordSchema = string()
  .required("Choose a password.")
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

const codeSchema = string().trim().required("Enter the code.");

export const signInSchema = object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = object({ email: newEmailSchema, password: newPasswordSchema });
export const resetRequestSchema = object({ email: emailSchema });
export const resetConfirmationSchema = object({ code: codeSchema, password: newPasswordSchema });
export const oneTimeCodeSchema = object({ code: codeSchema });
export const emailChangeSchema = object({ email: newEmailSchema, password: passwordSchema });
export const passwordConfirmationSchema = object({ password: passwordSchema });
export const passwordChangeSchema = object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
