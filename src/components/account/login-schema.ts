import { removeBidiControls, toWesternDigits } from '@darbak/core/text';
import { z } from 'zod';
import { t } from '@/i18n';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .transform((text) => toWesternDigits(removeBidiControls(text)).replace(/\s/g, '').toLowerCase())
  .pipe(z.email(t('account.errors.invalidEmail')));

export const LOGIN_SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, t('account.passwordRequired')) }),
  register: z.object({
    email: emailSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH, t('account.errors.weakPassword')),
  }),
  reset: z.object({ email: emailSchema, password: z.string() }),
};

export type LoginMode = keyof typeof LOGIN_SCHEMAS;
export type Login = z.infer<typeof LOGIN_SCHEMAS.signIn>;
