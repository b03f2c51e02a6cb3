import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui/controls/text-link';
import { BottomSheet } from '@/components/ui/layout/bottom-sheet';
import { ListRow } from '@/components/ui/layout/list';

import { DisplayNameForm } from './display-name-form';

export function DisplayNameRow({ displayName }: { displayName: string | null }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function closeSheet(): void {
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        title={t('account.name.change')}
        onPress={() => {
          setIsEditing(true);
        }}
      />
      <BottomSheet
        isVisible={isEditing}
        onClose={closeSheet}
        title={t('account.name.change')}
        message={t('account.name.message')}
      >
        <DisplayNameForm
          defaultName={displayName}
          submitLabel={t('common.actions.save')}
          onSaved={closeSheet}
        />
        <TextLink label={t('common.actions.cancel')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}
