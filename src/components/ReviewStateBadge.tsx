import {useTranslation} from 'react-i18next';
import type {ReviewState} from '../api';
import type {Tone} from '../theme';
import {Badge} from './Badge';

export const reviewStateTones: Record<ReviewState, Tone> = {
  inReview: 'warning',
  published: 'success',
  rejected: 'error',
  hidden: 'error',
};

export function ReviewStateBadge({reviewState}: {reviewState: ReviewState}) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`common.reviewStates.${reviewState}`)}
      tone={reviewStateTones[reviewState]}
    />
  );
}
