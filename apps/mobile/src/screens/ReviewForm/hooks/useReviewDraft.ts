import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ReviewFields } from '../../../api/reviews';
import { useServices, useUserServices } from '../../../hooks/useServices';

/** An expired session unmounts the form. This carries its values across the next sign-in. */
export function useReviewDraft(
  placeId: string,
  { getValues, setValue }: UseFormReturn<ReviewFields>,
): void {
  const { sessionStore } = useServices();
  const { reviewDrafts } = useUserServices();

  useEffect(() => {
    const draft = reviewDrafts.get(placeId);
    if (draft) {
      setValue('rating', draft.rating, { shouldDirty: true });
      setValue('text', draft.text, { shouldDirty: true });
      reviewDrafts.delete(placeId);
    }

    return () => {
      if (sessionStore.getState().status !== 'signedIn') {
        reviewDrafts.set(placeId, getValues());
      }
    };
  }, [placeId, reviewDrafts, sessionStore, getValues, setValue]);
}
