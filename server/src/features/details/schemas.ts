import { z } from 'zod';

import {
  allowNull,
  createQueryNumberSchema,
  createUserTextSchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { tideRangeSchema, usableTideRangeSchema } from '../tides/schemas.ts';
import { authorSchema } from '../users/author.ts';

const MAX_TEXT_LENGTH = 500;

const detailFieldSchema = z
  .enum(['height', 'entry', 'showers', 'parking', 'other', 'tide'])
  .meta({ id: 'DetailField', description: 'Only a tidal spot has the tide field.' });
export type DetailField = z.infer<typeof detailFieldSchema>;

export const detailParamsSchema = idParamsSchema.extend({ field: detailFieldSchema });

export const spotDetailSchema = z
  .object({
    spotId: uuidSchema,
    field: detailFieldSchema,
    revision: z.int().meta({ description: 'Counts from 1 for each field of a spot.' }),
    value: z.union([z.string(), tideRangeSchema, z.null()]).meta({
      description: 'A range for the tide field, otherwise text. Null after a revert to revision 0.',
    }),
    restoredRevision: z.int().nullable().meta({ description: 'Set by a revert.' }),
    editedBy: allowNull(authorSchema).meta({ description: 'Null after the account was deleted.' }),
    editedAt: timestampSchema,
  })
  .meta({ id: 'SpotDetail' });
export type SpotDetail = z.infer<typeof spotDetailSchema>;

export const spotDetailListSchema = z
  .object({
    details: z.array(spotDetailSchema).meta({ description: 'Omits fields without a revision.' }),
    usableTideRange: allowNull(usableTideRangeSchema),
  })
  .meta({ id: 'SpotDetailList' });
export type SpotDetailList = z.infer<typeof spotDetailListSchema>;

const baseRevisionSchema = z
  .int()
  .min(0)
  .meta({ description: 'The revision that the user saw; 0 for a field without one.' });

export const detailEditSchema = z.object({
  baseRevision: baseRevisionSchema,
  value: z.union([createUserTextSchema(MAX_TEXT_LENGTH), tideRangeSchema], {
    error: 'Expected text, or an object whose minM and maxM are numbers or null',
  }),
});
export type DetailEdit = z.infer<typeof detailEditSchema>;

export const detailRevertSchema = z
  .object({
    baseRevision: baseRevisionSchema,
    restoredRevision: z.int().min(0).meta({ description: '0 is the state before the first edit.' }),
  })
  .refine(({ baseRevision, restoredRevision }) => restoredRevision < baseRevision, {
    path: ['restoredRevision'],
    error: 'restoredRevision must be less than baseRevision',
  });
export type DetailRevert = z.infer<typeof detailRevertSchema>;

export const revisionPageQuerySchema = z.object({
  before: createQueryNumberSchema(z.int().positive())
    .optional()
    .meta({ description: 'Exclusive upper bound of revision. Omit it for the newest page.' }),
  limit: createQueryNumberSchema(z.int().min(1).max(100)).default(20),
});
export type RevisionPageQuery = z.infer<typeof revisionPageQuerySchema>;

export const revisionPageSchema = z
  .object({
    revisions: z.array(spotDetailSchema).meta({ description: 'Newest first.' }),
    hasOlder: z.boolean(),
  })
  .meta({ id: 'DetailRevisionPage' });
export type RevisionPage = z.infer<typeof revisionPageSchema>;
