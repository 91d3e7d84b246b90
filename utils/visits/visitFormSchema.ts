import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema } from '../fieldSchemas';
import { MAX_NOTES_LENGTH } from '../leads/leadFormSchema';
import { getLocalDay, parseLocalDay, type LocalDay } from '../localDays';
import type { Visit } from '../records';
import { isStartInPast } from './visitSchedule';

export const VISIT_STATUSES = ['scheduled', 'done', 'cancelled', 'no_show'] as const;

const DURATION_RANGE = { min: 15, max: 480 };
const DEFAULT_DURATION_MIN = 60;
const DEFAULT_START_HOUR = 9;

export interface VisitFormValues extends Pick<
  Visit,
  'propertyId' | 'leadId' | 'startAt' | 'status' | 'notes'
> {
  duration: string;
}

export interface VisitFormDefaults {
  propertyId?: string;
  leadId?: string;
  date?: LocalDay;
}

export type VisitFields = Omit<VisitFormValues, 'duration'> & Pick<Visit, 'durationMin'>;

interface VisitFormContext {
  isNew: boolean;
  hasProperty: (propertyId: string) => boolean;
  getCurrentTime: () => Date;
}

/** Returns null unless `text` is a whole number of minutes in the allowed range. */
export function parseDuration(text: string): number | null {
  const minutes = Number(text);
  const isInRange = minutes >= DURATION_RANGE.min && minutes <= DURATION_RANGE.max;
  return /^\d+$/.test(text.trim()) && isInRange ? minutes : null;
}

export function buildVisitFormValues(visit: Visit): VisitFormValues {
  const { propertyId, leadId, startAt, durationMin, status, notes } = visit;
  return { propertyId, leadId, startAt, duration: String(durationMin), status, notes };
}

/** A visit on a future `date` starts in the morning; any other starts at the next full hour. */
export function buildNewVisitFormValues(
  { propertyId, leadId, date }: VisitFormDefaults,
  now: Date
): VisitFormValues {
  const start =
    date && date > getLocalDay(now)
      ? setHours(parseLocalDay(date), DEFAULT_START_HOUR)
      : startOfHour(addHours(now, 1));
  return {
    propertyId: propertyId ?? null,
    leadId: leadId ?? null,
    startAt: start.toISOString(),
    duration: String(DEFAULT_DURATION_MIN),
    status: 'scheduled',
    notes: '',
  };
}

export function createVisitFormSchema({
  isNew,
  hasProperty,
  getCurrentTime,
}: VisitFormContext): z.ZodType<VisitFields, VisitFormValues> {
  /** A saved visit outlives its property, but the server cancels it while it is still to come. */
  function isPropertyValid({ propertyId, status, startAt }: VisitFormValues): boolean {
    const isUpcoming = status === 'scheduled' && new Date(startAt) > getCurrentTime();
    const isRequired = isNew || isUpcoming;
    return !isRequired || (propertyId !== null && hasProperty(propertyId));
  }

  function isStartValid(startAt: string): boolean {
    return !isNew || !isStartInPast(new Date(startAt), getCurrentTime());
  }

  return z
    .object({
      propertyId: z.string().nullable(),
      leadId: z.string().nullable(),
      startAt: z.string().refine(isStartValid, { error: () => t('calendar:errors.startInPast') }),
      duration: z.string().refine((text) => parseDuration(text) !== null, {
        error: () => t('calendar:errors.durationOutOfRange', DURATION_RANGE),
      }),
      status: z.enum(VISIT_STATUSES),
      notes: createTextSchema(MAX_NOTES_LENGTH),
    })
    .refine(isPropertyValid, {
      path: ['propertyId'],
      error: () => t('calendar:errors.propertyRequired'),
    })
    .transform(({ duration, ...fields }) => ({ ...fields, durationMin: Number(duration) }));
}
