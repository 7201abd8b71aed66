import { z } from "zod";
import { byIdSchema, idSchema, requiredText, text } from "../common/schemas";
import { MIN_PASSWORD_LENGTH } from "../venues/passwords";
import { STAFF_ROLES } from "../venues/permissions";

export const MAX_PASSWORD_LENGTH = 128;

const roleSchema = z.enum(STAFF_ROLES, "Choose a role.");
const typedPasswordSchema = z
  .string("Enter a password.")
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
const passwordSchema = typedPasswordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const newAccountSchema = z.object({
  name: requiredText(80, "Enter your name."),
  email: text(254).toLowerCase().pipe(z.email("Enter an email such as name@example.com.")),
  password: passwordSchema,
});

export const signInSchema = newAccountSchema
  .pick({ email: true })
  .extend({ password: typedPasswordSchema.min(1, "Enter your password.") });

export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema.min(1, "Enter your current password."),
  newPassword: passwordSchema,
});

export const linkTokenSchema = z.object({ token: z.string().max(200) });
export type LinkToken = z.output<typeof linkTokenSchema>;

export const invitedAccountSchema = linkTokenSchema.extend(newAccountSchema.shape);
export type InvitedAccount = z.output<typeof invitedAccountSchema>;

export const passwordResetSchema = linkTokenSchema.extend({ password: passwordSchema });
export type PasswordReset = z.output<typeof passwordResetSchema>;

/** With an `id`, sending the request twice leaves one invitation. */
export const newInvitationSchema = z.object({
  id: idSchema.optional(),
  name: requiredText(80, "Say who the link is for."),
  role: roleSchema,
});
export type NewInvitation = z.output<typeof newInvitationSchema>;

export const roleChangeSchema = byIdSchema.extend({ role: roleSchema });
export type RoleChange = z.output<typeof roleChangeSchema>;
