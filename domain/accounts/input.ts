import { z } from 'zod/v3';

import { buildMaxLengthMessage } from '../common/input';

export const ACCOUNT_LIMITS = { email: 254, passwordMin: 10, passwordMax: 200 } as const;

const TOKEN_MAX_LENGTH = 200;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.org';
const LINK_MESSAGE = 'This link is incomplete. Check that you copied all of it';

export const emailSchema = z
  .string({ message: EMAIL_MESSAGE })
  .trim()
  .toLowerCase()
  .max(ACCOUNT_LIMITS.email, buildMaxLengthMessage(ACCOUNT_LIMITS.email))
  .pipe(z.string().email(EMAIL_MESSAGE));

const existingPasswordSchema = z
  .string({ message: 'Enter your password' })
  .min(1, 'Enter your password')
  .max(ACCOUNT_LIMITS.passwordMax, buildMaxLengthMessage(ACCOUNT_LIMITS.passwordMax));

const newPasswordSchema = z
  .string({ message: 'Choose a password' })
  .min(ACCOUNT_LIMITS.passwordMin, `Use at least ${ACCOUNT_LIMITS.passwordMin} characters`)
  .max(ACCOUNT_LIMITS.passwordMax, buildMaxLengthMessage(ACCOUNT_LIMITS.passwordMax));

export const loginInputSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export type LoginInput = z.output<typeof loginInputSchema>;

/** The web app omits `refreshToken`; the server then reads its cookie. */
export const refreshInputSchema = z.object({ refreshToken: z.string().max(TOKEN_MAX_LENGTH).nullish() });

export const changePasswordInputSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordInputSchema>;

/** `token` is the fragment of an invitation or password reset link. */
export const linkTokenInputSchema = z.object({
  token: z.string({ message: LINK_MESSAGE }).trim().min(1, LINK_MESSAGE).max(TOKEN_MAX_LENGTH, LINK_MESSAGE),
});

export const setPasswordInputSchema = linkTokenInputSchema.extend({ password: newPasswordSchema });
export type SetPasswordInput = z.output<typeof setPasswordInputSchema>;
