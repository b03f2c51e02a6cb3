import { z } from 'zod';

import { GRADES, LANGUAGES, SPORTS } from '../domain/enums.ts';

export const sportSchema = z.enum(SPORTS).meta({ id: 'Sport' });
export const gradeSchema = z.enum(GRADES).meta({ id: 'Grade' });
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const uuidSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: uuidSchema });

/** A `Date` in a response, which JSON serialises as an ISO 8601 time in UTC. */
export const timestampSchema = z.date();
export const isoTimeSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date().meta({ description: "Date in the spot's time zone." });

/** For an ISO date or time that reaches SQL: MySQL raises an error outside the range of DATETIME. */
export const storableYearCheck = z.refine<string>((time) => {
  const year = new Date(time).getUTCFullYear();
  // An invalid time has failed the format check already.
  return Number.isNaN(year) || (year >= 1000 && year <= 9999);
}, 'Expected a year from 1000 to 9999');

/** Replaces lone surrogates as UTF-8 storage does, so that a retry equals the stored text. */
export function createUserTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll(/\p{Surrogate}/gu, '\uFFFD'))
    .trim()
    .max(maxLength);
}

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

/** Applies `nullable` without adding `null` to the named schema's own OpenAPI component. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<[Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
