import {
  buildReviewFields,
  getTextError,
  isReviewActionRequired,
  REVIEW_QUESTION_KEYS,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getNoteError } from '@/components/records/editors/formValues';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useForm } from '@/hooks/useForm';

// Each answered question adds `[questionKey]: { answer, note }`.
const EMPTY_VALUES = { problems: '', actions: '' };
const BODY_LIMITS = { minLength: 0, maxLength: TEXT_LIMITS.body };

/** Returns `{ answer, note }` errors, or undefined when there is neither. */
function getAnswerErrors({ answer, note = '' } = {}) {
  const noteError = getNoteError(note, { isOptional: true });
  if (answer && !noteError) return undefined;
  return { answer: answer ? null : { code: 'choice_required' }, note: noteError };
}

/** The form that signs `content`. `draft` is a loaded `useLocalValue`, which keeps its values. */
export function useReviewForm(content, draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordWriter = useRecordWriter();
  const { haptics } = useAdapters();
  const { showMessage } = useFeedback();
  const { fromDate } = content;

  function getErrors({ problems, actions, ...answersByKey }) {
    const isActionMissing = isReviewActionRequired(content, problems) && actions.trim() === '';
    return {
      ...Object.fromEntries(
        REVIEW_QUESTION_KEYS.map((key) => [key, getAnswerErrors(answersByKey[key])]),
      ),
      problems: getTextError(problems, BODY_LIMITS),
      actions: isActionMissing ? t('review.actions.required') : getTextError(actions, BODY_LIMITS),
    };
  }

  const form = useForm({
    // A signature, on this device or another, moves `fromDate` and so invalidates the draft.
    initialValues: draft.value?.fromDate === fromDate ? draft.value.values : EMPTY_VALUES,
    getErrors,
    confirmsDiscard: false,
    async onSubmit({ problems, actions, ...answersByKey }) {
      const fields = buildReviewFields(content, { answersByKey, problems, actions });
      const review = await recordWriter.createRecord('periodicReviews', fields);
      haptics.playFeedback('success');
      showMessage(t('review.signed'));
      navigation.replace('ReviewDetail', { reviewId: review.id });
    },
  });

  const storeDraft = useEffectEvent((values) => draft.setValue({ fromDate, values }));
  useEffect(() => {
    if (form.values !== EMPTY_VALUES) storeDraft(form.values);
  }, [form.values]);

  return form;
}
