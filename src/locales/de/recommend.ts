import type { recommend as english } from '../en/recommend';

export const recommend: typeof english = {};
