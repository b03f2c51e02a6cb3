import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { parseReportDraft, type ReportDraft, type ReportErrors } from '@/domain/report-input';
import { deleteDraft, noteDraftStore, saveDraft } from '@/services/draft-stores';

import { createReport, useEnqueueMutation } from './use-report-queue';
import { useRequireSignIn } from './use-require-sign-in';
import { useSettings } from './use-settings';

/** A wet screen often registers one tap twice. */
const DOUBLE_TAP_INTERVAL_MS = 700;

/** An optional field is undefined until the user adds it to the form. */
interface MeasurementFields extends Partial<Omit<ReportDraft, 'note'>> {
  windText: string;
}

export interface ReportFormState extends MeasurementFields {
  unit: ReportDraft['unit'];
  note: string | undefined;
  errors: ReportErrors;
  storageError: Error | null;
  updateFields: (changes: Partial<MeasurementFields>) => void;
  updateNote: (note: string) => void;
  submitReport: () => void;
  submitNoWind: () => void;
}

export function useReportForm(spotId: string): ReportFormState {
  const { windUnit } = useSettings();
  const requireSignIn = useRequireSignIn();
  const { mutate: enqueueReport, error: storageError } = useEnqueueMutation();
  const note = useStore(noteDraftStore, (drafts) => drafts[spotId]);
  const [fields, setFields] = useState<MeasurementFields>({ windText: '' });
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const submittedAtMsRef = useRef(-Infinity);

  // Signing in can load another unit from the profile, which must not change entered speeds.
  const hasSpeed = fields.windText !== '' || Boolean(fields.gustText);
  const unit = hasSpeed && fields.unit ? fields.unit : windUnit;
  const draft: ReportDraft = { gustText: '', dirDeg: null, ...fields, unit, note: note ?? '' };

  function resetForm(): void {
    setFields({ windText: '' });
    setAreErrorsVisible(false);
    deleteDraft(noteDraftStore, spotId);
  }

  function submitDraft(submittedDraft: ReportDraft): void {
    if (performance.now() - submittedAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    const { values } = parseReportDraft(submittedDraft);
    setAreErrorsVisible(values === null);
    if (!values) return;

    submittedAtMsRef.current = performance.now();
    Keyboard.dismiss();
    const report = createReport(values, 'voluntary');
    requireSignIn('report', (user) => {
      enqueueReport({ userId: user.id, spotId, report }, { onSuccess: resetForm });
    });
  }

  return {
    ...fields,
    unit,
    note,
    errors: areErrorsVisible ? parseReportDraft(draft).errors : {},
    storageError,
    updateFields(changes) {
      setFields((previousFields) => ({ ...previousFields, unit, ...changes }));
    },
    updateNote(text) {
      saveDraft(noteDraftStore, spotId, text);
    },
    submitReport() {
      submitDraft(draft);
    },
    submitNoWind() {
      submitDraft({ ...draft, windText: '0', gustText: '', dirDeg: null });
    },
  };
}
