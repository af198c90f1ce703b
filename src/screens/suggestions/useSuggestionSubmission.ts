import { useTranslation } from 'react-i18next';
import { useCreateSuggestion, type PlaceChange } from '../../api/suggestions';
import { showToast } from '../../components/common';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/types';

export interface SuggestionSubmission {
  /** Sends the changes in order, and leaves the screen. */
  submitChanges(changes: PlaceChange[]): void;
  isPending: boolean;
  error: unknown;
}

export function useSuggestionSubmission(
  hasChanges: boolean,
): SuggestionSubmission {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const allowLeaving = useDiscardGuard(hasChanges);
  const { mutate, isPending, error } = useCreateSuggestion();

  function submitChanges(changes: PlaceChange[]): void {
    if (changes.length === 0) {
      return showToast(t('suggestions.unchanged'));
    }
    mutate(changes, {
      onSuccess() {
        showToast(t('suggestions.sent'));
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return { submitChanges, isPending, error };
}
