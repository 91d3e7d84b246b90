import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatLocale } from '../../hooks/useFormatLocale';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { VisitFormControl } from '../../hooks/visits/useVisitForm';
import { addLocalDays, getLocalDay } from '../../utils/localDays';
import type { Visit } from '../../utils/records';
import { formatVisitTimeRange } from '../../utils/visits/visitFormat';
import { parseDuration } from '../../utils/visits/visitFormSchema';
import { findVisitsNearDays } from '../../utils/visits/visitQueries';
import { findOverlappingVisits } from '../../utils/visits/visitSchedule';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';

const MAX_LISTED_VISITS = 2;

interface OverlapNoticeProps {
  control: VisitFormControl;
  /** Undefined for a new visit. */
  visitId: string | undefined;
}

export function OverlapNotice({ control, visitId }: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const visits = useRecords('visit');
  const [propertyId, startAt, duration, status] = useWatch({
    control,
    name: ['propertyId', 'startAt', 'duration', 'status'],
  });
  const overlappingVisits = useMemo(() => {
    const durationMin = parseDuration(duration);
    if (durationMin === null) {
      return [];
    }
    const day = getLocalDay(new Date(startAt));
    // Either visit of an overlapping pair can run past midnight.
    const nearbyVisits = findVisitsNearDays(visits, addLocalDays(day, -1), addLocalDays(day, 1));
    return findOverlappingVisits({ id: visitId, startAt, durationMin, status }, nearbyVisits);
  }, [visits, visitId, startAt, duration, status]);

  if (overlappingVisits.length === 0) {
    return null;
  }
  return (
    <Notice tone="warning" message={t('form.overlap', { count: overlappingVisits.length })}>
      {overlappingVisits.slice(0, MAX_LISTED_VISITS).map((visit) => (
        <OverlapLine key={visit.id} visit={visit} selectedPropertyId={propertyId} />
      ))}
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
  return (
    <AppText
      variant="small"
      numberOfLines={1}>{`${formatVisitTimeRange(visit, locale)} · ${title}`}</AppText>
  );
}
