import * as z from 'zod';

export const MAX_NAME_LENGTH = 50;
export const MAX_DURATION_SEC = 86_400;

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

/** Ids are keys of stored records, so a name that every object inherits cannot be one. */
export const idSchema = z
  .string()
  .min(1)
  .max(100)
  .refine((id) => !(id in Object.prototype), 'This id is reserved');

export const timestampSchema = z.iso.datetime({ offset: true });
export const percentSchema = createIntegerSchema(0, 100);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const delaySchema = z.number().int().min(0).max(MAX_DURATION_SEC, 'Choose 24 hours or less');

export const durationSchema = delaySchema.min(1, 'Choose at least 1 second');

export const uriSchema = z
  .string()
  .max(2000)
  .regex(/^(content|file|android\.resource):\/\/\S+$/, 'Choose a file on this phone');

/** An Android package name. It starts with a letter, so a shell never parses it as an option. */
export const appIdSchema = z
  .string()
  .max(255)
  .regex(/^[A-Za-z]\w*(\.\w+)*$/, 'Choose an installed app');

export const ssidSchema = z
  .string()
  .min(1, 'Enter a network name')
  .max(32, 'A network name has 32 characters or fewer');

export const textFilterSchema = z.string().max(200, 'Use 200 characters or fewer');

export const phoneNumberSchema = z
  .string()
  .trim()
  .min(1, 'Enter a number or a sender name')
  .max(40, 'Use 40 characters or fewer');
