import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { countBy, findKey } from 'es-toolkit';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import { WATER_TYPES } from '../../domain/enums.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { readJsonFile } from '../../json-file.ts';
import { latitudeSchema, longitudeSchema } from './schemas.ts';

const CATALOGUE_DIRECTORY = fileURLToPath(new URL('../../../data/spots', import.meta.url));

const labelSchema = z.string().trim().min(1).max(80);

const catalogueEntrySchema = z.strictObject({
  id: uuidSchema,
  slug: z.string().regex(/^[a-z0-9-]{1,80}$/),
  name: labelSchema,
  aliases: z.array(labelSchema),
  country: z.string().regex(/^[A-Z]{2}$/),
  region: labelSchema,
  regionTranslations: z.strictObject({ de: labelSchema.optional() }),
  timeZone: z.string().refine((name) => IANAZone.create(name).isValid, 'Unknown IANA time zone'),
  lat: latitudeSchema,
  lon: longitudeSchema,
  seawardBearingDeg: z.int().min(0).max(359),
  waterType: z.enum(WATER_TYPES),
  thermal: z.boolean(),
  isTidal: z.boolean(),
  status: z.enum(['ready', 'catalogue']),
  rank: z.int32().positive(),
});
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;

function assertUniqueField(entries: CatalogueEntry[], field: 'id' | 'slug'): void {
  const countByValue = countBy(entries, (entry) => entry[field]);
  const duplicate = findKey(countByValue, (count) => count > 1);
  if (duplicate) throw new Error(`Several catalogue entries have ${field}=${duplicate}`);
}

/** Reads and validates every JSON file in `directory`. */
export async function readCatalogue(directory = CATALOGUE_DIRECTORY): Promise<CatalogueEntry[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.json'));
  const entries = fileNames.flatMap((name) =>
    readJsonFile(join(directory, name), z.array(catalogueEntrySchema)),
  );
  assertUniqueField(entries, 'id');
  assertUniqueField(entries, 'slug');
  return entries;
}
