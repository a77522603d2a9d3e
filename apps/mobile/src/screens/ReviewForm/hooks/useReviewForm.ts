import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { deleteReview, saveReview, type Review, type ReviewFields } from '../../../api/reviews';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useSetOwnReview } from '../../../hooks/useReviews';
import { useFeedback, useUserServices } from '../../../hooks/useServices';
import { useReviewDraft } from './useReviewDraft';

type FormStatus = 'editing' | 'saving' | 'deleting' | 'finished';

interface ReviewFormState {
  control: Control<ReviewFields>;
  status: FormStatus;
  /** The error of the latest request, or null. */
  requestError: unknown;
  submitReview(): Promise<void>;
  confirmDeletion(): Promise<void>;
}

export function useReviewForm(placeId: string, ownReview: Review | null): ReviewFormState {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const { api, trackUsage } = useUserServices();
  const { confirm, showToast } = useFeedback();
  const setOwnReview = useSetOwnReview(placeId);
  const [status, setStatus] = useState<FormStatus>('editing');
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useForm<ReviewFields>({
    mode: 'onChange',
    values: { rating: ownReview?.rating ?? 0, text: ownReview?.text ?? '' },
    // A live update of `ownReview` must not replace what the user has typed.
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });

  const { control, formState, handleSubmit } = form;
  useReviewDraft(placeId, form);

  useDiscardConfirmation(formState.isDirty && status !== 'finished', {
    title: t('form.discardTitle'),
    message: t('form.discardMessage'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepWriting'),
  });

  // Leaves after the render that has disabled the discard confirmation.
  useEffect(() => {
    if (status === 'finished') {
      navigation.goBack();
    }
  }, [status, navigation]);

  async function finishAfter(
    request: Promise<Review | null>,
    successMessage: string,
  ): Promise<void> {
    setRequestError(null);
    try {
      const savedReview = await request;
      if (savedReview) {
        trackUsage('review_written');
      }
      setOwnReview(savedReview);
      showToast({ message: successMessage });
      setStatus('finished');
    } catch (error) {
      setRequestError(error);
      setStatus('editing');
    }
  }

  async function sendReview({ rating, text }: ReviewFields): Promise<void> {
    setStatus('saving');
    await finishAfter(
      saveReview(api, placeId, { rating, text: text.trim() }, ownReview !== null),
      t(ownReview ? 'form.updated' : 'form.posted'),
    );
  }

  function submitReview(): Promise<void> {
    // With the keyboard open, the rating's error and a request error can be out of view.
    Keyboard.dismiss();
    return handleSubmit(sendReview)();
  }

  async function confirmDeletion(): Promise<void> {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStatus('deleting');
      await finishAfter(
        deleteReview(api, placeId).then(() => null),
        t('form.deleted'),
      );
    }
  }

  return { control, status, requestError, submitReview, confirmDeletion };
}
