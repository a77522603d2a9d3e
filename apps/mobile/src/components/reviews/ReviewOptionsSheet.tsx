import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBullhorn } from '@fortawesome/free-solid-svg-icons/faBullhorn';
import { faFaceAngry } from '@fortawesome/free-solid-svg-icons/faFaceAngry';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportReview, type ReportReason, type Review } from '../../api/reviews';
import { useSetAuthorBlocked } from '../../hooks/useBlockedAuthors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFeedback, useUserServices } from '../../hooks/useServices';
import type { IconDefinition } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface ReviewOptionsSheetProps {
  /** The sheet is closed while this is null. */
  review: Review | null;
  onClose: () => void;
}

const REPORT_OPTIONS: { reason: ReportReason; icon: IconDefinition }[] = [
  { reason: 'offensive', icon: faFaceAngry },
  { reason: 'spam', icon: faBullhorn },
  { reason: 'off_topic', icon: faSignsPost },
  { reason: 'personal_data', icon: faIdCard },
];

/** Reports another user's review or blocks its author. */
export function ReviewOptionsSheet({ review, onClose }: ReviewOptionsSheetProps): ReactElement {
  const { t } = useTranslation('place');
  const { api } = useUserServices();
  const { showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const setAuthorBlocked = useSetAuthorBlocked();
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  function closeSheet(): void {
    setIsChoosingReason(false);
    onClose();
  }

  function submitReport(reviewId: string, reason: ReportReason): void {
    closeSheet();
    reportReview(api, reviewId, reason).then(
      () => showToast({ message: t('moderation.reported') }),
      (error: unknown) => showToast({ message: getErrorMessage(error) }),
    );
  }

  function blockAuthor(author: Review): void {
    closeSheet();
    void setAuthorBlocked(author, true);
  }

  const title = isChoosingReason
    ? t('moderation.reasonTitle')
    : t('moderation.title', { name: review?.authorLabel });

  return (
    <Sheet isVisible={review !== null} title={title} isEdgeToEdge onClose={closeSheet}>
      {review && !isChoosingReason && (
        <>
          <ListRow
            icon={faFlag}
            label={t('moderation.report')}
            description={t('moderation.reportNote')}
            hasChevron
            onPress={() => setIsChoosingReason(true)}
          />
          <ListRow
            icon={faBan}
            label={t('moderation.block')}
            description={t('moderation.blockNote')}
            isDestructive
            onPress={() => blockAuthor(review)}
          />
        </>
      )}
      {review &&
        isChoosingReason &&
        REPORT_OPTIONS.map(({ reason, icon }) => (
          <ListRow
            key={reason}
            label={t(`moderation.reasons.${reason}`)}
            icon={icon}
            onPress={() => submitReport(review.id, reason)}
          />
        ))}
    </Sheet>
  );
}
