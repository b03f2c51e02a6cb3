import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import {
  parseReportDraft,
  type ReportDraft,
  type ReportErrors,
} from '@/domain/community/report-input';
import { MINUTE_MS } from '@/domain/time/time';
import {
  deleteDraft,
  measurementDraftStore,
  noteDraftStore,
  saveDraft,
} from '@/services/draft-stores';

import { useRequireSignIn } from '../account/use-require-sign-in';
import { useNowMs } from '../app/use-now-ms';
import { useSettings } from '../app/use-settings';
import { createReport, useEnqueueMutation } from './use-report-queue';

/** A wet screen often registers one tap twice. */
const DOUBLE_TAP_INTERVAL_MS = 700;

/** Older speeds no longer describe the wind, so they must not prefill the form. The note stays. */
const MAX_MEASUREMENT_AGE_MS = 30 * MINUTE_MS;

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
  const measurement = useStore(measurementDraftStore, (drafts) => drafts[spotId]);
  const nowMs = useNowMs();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const submittedAtMsRef = useRef(-Infinity);

  const fields: MeasurementFields =
    measurement && nowMs - measurement.editedAtMs < MAX_MEASUREMENT_AGE_MS
      ? measurement
      : { windText: '' };
  // Signing in can load another unit from the profile, which must not change entered speeds.
  const hasSpeed = fields.windText !== '' || Boolean(fields.gustText);
  const unit = hasSpeed && fields.unit ? fields.unit : windUnit;
  const draft: ReportDraft = { gustText: '', dirDeg: null, ...fields, unit, note: note ?? '' };

  function resetForm(): void {
    deleteDraft(measurementDraftStore, spotId);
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
      saveDraft(measurementDraftStore, spotId, { ...fields, unit, ...changes, editedAtMs: nowMs });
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
