import type { TFunction } from 'i18next';

import type { ChatAuthor } from './chat';

export function getAuthorName(author: ChatAuthor | null, t: TFunction): string {
  return author ? (author.displayName ?? t('common.authors.unnamed')) : t('common.authors.deleted');
}
