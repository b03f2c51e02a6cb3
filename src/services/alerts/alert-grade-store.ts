import { z } from 'zod';

import { GRADES, type Grade } from '@/domain/forecast/grade';

import { createPersistedStore } from '../storage/persisted-store';

/** The chosen minimum grade. The server stores it only on the follows that have alerts. */
export const alertGradeStore = createPersistedStore<Grade>({
  name: 'alert-grade',
  schema: z.enum(GRADES),
  getDefaultState: () => 'good',
});
