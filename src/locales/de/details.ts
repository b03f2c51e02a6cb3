import type { details as english } from '../en/details';

export const details: typeof english = {};
