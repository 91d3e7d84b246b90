import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { startReminderScheduler } from '../../sync/reminderScheduler';
import { useAccount } from '../useAppData';
import { useServices } from '../useServices';

/** Schedules the agent's reminders and opens the record of a tapped one. Mount it once. */
export function useReminders(): void {
  const navigation = useNavigation();
  const services = useServices();
  const { cache } = useAccount();

  useEffect(() => startReminderScheduler(cache, services), [cache, services]);

  useEffect(
    () =>
      services.notifications.subscribeToTaps(({ recordType, recordId }) => {
        // `navigate` would reuse an open form, which may hold another visit's unsaved changes.
        navigation.dispatch(
          recordType === 'visit'
            ? StackActions.push('VisitForm', { visitId: recordId })
            : StackActions.push('LeadDetails', { leadId: recordId })
        );
      }),
    [navigation, services]
  );
}
