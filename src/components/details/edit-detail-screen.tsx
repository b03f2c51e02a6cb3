import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { FieldError } from '@/components/ui/controls/field-error';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import type { HeaderBarProps } from '@/components/ui/layout/header-bar';
import { Screen } from '@/components/ui/layout/screen';
import { useSpotDetails } from '@/hooks/community/use-spot-details';
import { useToast } from '@/hooks/ui/use-toast';
import { getErrorText } from '@/services/error-text';

import { ConflictNotice } from './conflict-notice';
import { getCurrentDetail, type CurrentDetail } from './current-detail';
import { DetailFields } from './detail-fields';
import type { DetailScreenProps } from './detail-route';
import { DiscardGuard } from './discard-guard';
import { useDetailEditor } from './use-detail-editor';
import { useDetailHeader } from './use-detail-header';

export function EditDetailScreen({ params }: DetailScreenProps): ReactNode {
  const query = useSpotDetails(params.id);
  const header = useDetailHeader(params);

  if (!query.data) {
    return (
      <Screen {...header}>
        {query.isError ? <QueryErrorState query={query} /> : <ListSkeleton rowCount={1} />}
      </Screen>
    );
  }

  return (
    <DetailForm
      params={params}
      detail={getCurrentDetail(query.data, params.field)}
      header={header}
    />
  );
}

interface DetailFormProps extends DetailScreenProps {
  detail: CurrentDetail;
  header: HeaderBarProps;
}

function DetailForm({ params, detail, header }: DetailFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const editor = useDetailEditor(params, detail);
  const { conflictingRevision, saveError, isSaved } = editor;

  // An effect, because the guard must first render without changes to let the screen close.
  const handleSaved = useEffectEvent(() => {
    showToast({ tone: 'success', message: t('details.editor.saved') });
    header.onBack?.();
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  return (
    <Screen
      {...header}
      footer={
        <>
          {saveError && <FieldError message={getErrorText(saveError, t)} />}
          <Button
            label={t(conflictingRevision ? 'details.conflict.save' : 'common.actions.save')}
            onPress={editor.saveInput}
            isDisabled={!editor.hasChanges}
            isLoading={editor.isSaving}
          />
        </>
      }
    >
      {conflictingRevision && <ConflictNotice revision={conflictingRevision} />}
      <DetailFields
        params={params}
        input={editor.input}
        errors={editor.inputErrors}
        isReadOnly={editor.isSaving}
        onChange={editor.setInput}
      />
      <DiscardGuard hasChanges={editor.hasChanges} />
    </Screen>
  );
}
