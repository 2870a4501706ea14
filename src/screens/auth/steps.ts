import {z} from 'zod';
import {loginInputSchema, signUpInputSchema} from '../../api/schemas.generated';

export const codeLength = 6;

export const displayNameSchema = z
  .string()
  .trim()
  .pipe(signUpInputSchema.shape.displayName);
export const newPasswordSchema = signUpInputSchema.shape.password;

const email = z
  .string()
  .trim()
  .pipe(loginInputSchema.shape.email)
  .pipe(z.email());
const code = z.string().min(codeLength).pipe(signUpInputSchema.shape.code);

/** All steps share one form, so that moving between them loses nothing. */
const valuesSchema = z.object({
  email: z.string(),
  password: z.string(),
  newPassword: z.string(),
  displayName: z.string(),
  code: z.string(),
});

export type AuthValues = z.infer<typeof valuesSchema>;

export const emptyValues: AuthValues = {
  email: '',
  password: '',
  newPassword: '',
  displayName: '',
  code: '',
};

/** Each step validates only the fields that it shows. */
export const stepSchemas = {
  password: valuesSchema.extend({
    email,
    password: loginInputSchema.shape.password,
  }),
  codeEmail: valuesSchema.extend({email}),
  code: valuesSchema.extend({code}),
  codeName: valuesSchema.extend({displayName: displayNameSchema}),
  signUp: valuesSchema.extend({
    displayName: displayNameSchema,
    email,
    newPassword: newPasswordSchema,
  }),
  signUpCode: valuesSchema.extend({code}),
  resetEmail: valuesSchema.extend({email}),
  resetCode: valuesSchema.extend({code, newPassword: newPasswordSchema}),
  resetName: valuesSchema.extend({displayName: displayNameSchema}),
};

export type Step = keyof typeof stepSchemas;
