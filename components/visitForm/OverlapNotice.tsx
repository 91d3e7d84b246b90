import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { addLocalDays, getLocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import { formatVisitTimeRange } from '../../utils/visitFormat';
import { findVisitsNearDays } from '../../utils/visitQueries';
import { findOverlappingVisits } from '../../utils/visitSchedule';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

const MAX_LISTED_VISITS = 3;

interface OverlapNoticeProps extends Pick<
  Visit,
  'propertyId' | 'startAt' | 'durationMin' | 'status'
> {
  visitId: string | undefined;
}

export function OverlapNotice({
  visitId,
  propertyId,
  startAt,
  durationMin,
  status,
}: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const visits = useRecords('visit');
  const overlappingVisits = useMemo(() => {
    const day = getLocalDay(new Date(startAt));
    // Either visit of an overlapping pair can run past midnight.
    const nearbyVisits = findVisitsNearDays(visits, addLocalDays(day, -1), addLocalDays(day, 1));
    return findOverlappingVisits({ id: visitId, startAt, durationMin, status }, nearbyVisits);
  }, [visits, visitId, startAt, durationMin, status]);
  const hiddenCount = overlappingVisits.length - MAX_LISTED_VISITS;

  if (overlappingVisits.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" message={t('form.overlap', { count: overlappingVisits.length })}>
      {overlappingVisits.slice(0, MAX_LISTED_VISITS).map((visit) => (
        <OverlapLine key={visit.id} visit={visit} selectedPropertyId={propertyId} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="small">{t('form.moreOverlaps', { hiddenCount })}</AppText>
      )}
    </Notice>
  );
}

interface OverlapLineProps {
  visit: Visit;
  selectedPropertyId: string | null;
}

function OverlapLine({ visit, selectedPropertyId }: OverlapLineProps): ReactElement {
  const { t } = useTranslation('calendar');
  const locale = useFormatLocale();
  const property = useRecord('property', visit.propertyId);
  const isSameProperty = property?.id === selectedPropertyId;
  const title = isSameProperty ? t('form.sameProperty') : (property?.title ?? visit.propertyTitle);
  return <AppText variant="small">{`${formatVisitTimeRange(visit, locale)} · ${title}`}</AppText>;
}
