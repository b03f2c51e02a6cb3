import { useState } from 'react';

import {
  findDetailErrors,
  formatDetailInput,
  parseDetailInput,
  type DetailErrors,
  type DetailInput,
} from '@/domain/community/spot-details';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useFormatters } from '@/hooks/app/use-formatters';
import {
  isConflictError,
  useEditDetailMutation,
  type DetailParams,
  type SpotDetail,
} from '@/hooks/community/use-spot-details';

import type { CurrentDetail } from './current-detail';

interface Draft {
  input: DetailInput;
  /** The revision that was current when the user began to type. */
  baseRevision: number;
}

interface DetailEditor {
  input: DetailInput;
  inputErrors: DetailErrors | null;
  /** A revision that was saved while the user was typing. */
  conflictingRevision: SpotDetail | undefined;
  saveError: Error | null;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  setInput: (input: DetailInput) => void;
  saveInput: () => void;
}

const OPEN_TIDE_RANGE = { minM: null, maxM: null };

export function useDetailEditor(
  params: DetailParams,
  { field, value, latestRevision }: CurrentDetail,
): DetailEditor {
  const { formatDecimal } = useFormatters();
  const requireSignIn = useRequireSignIn();
  const mutation = useEditDetailMutation(params);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [inputErrors, setInputErrors] = useState<DetailErrors | null>(null);

  const emptyValue = field === 'tide' ? OPEN_TIDE_RANGE : '';
  const currentInput = formatDetailInput(value ?? emptyValue, formatDecimal);
  const currentRevision = latestRevision?.revision ?? 0;
  const { input, baseRevision } = draft ?? { input: currentInput, baseRevision: currentRevision };
  const errors = findDetailErrors(input);
  const normalizedInput = errors
    ? input
    : formatDetailInput(parseDetailInput(input), formatDecimal);
  const hasChanges =
    !mutation.isSuccess && JSON.stringify(normalizedInput) !== JSON.stringify(currentInput);
  const isStale = baseRevision !== currentRevision;

  return {
    input,
    inputErrors,
    conflictingRevision: hasChanges && isStale ? latestRevision : undefined,
    saveError: isStale && isConflictError(mutation.error) ? null : mutation.error,
    hasChanges,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    setInput(nextInput) {
      setDraft({ input: nextInput, baseRevision });
      setInputErrors(null);
    },
    saveInput() {
      setInputErrors(errors);
      if (errors) return;
      requireSignIn('details', () => {
        // In a conflict the current revision is on screen, so the user replaces it knowingly.
        mutation.mutate({ value: parseDetailInput(input), baseRevision: currentRevision });
      });
    },
  };
}
