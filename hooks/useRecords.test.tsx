import { act } from '@testing-library/react-native';

import { buildLead } from '../tests/support/builders';
import { renderAccountHook } from '../tests/support/renderAccountHook';
import { useAgent, useRecord, useRecordActions, useRecords } from './useRecords';
import { useSyncActions } from './useSync';

it('does not render the readers of other records when a lead is edited and synced', async () => {
  const [editedLead, otherLead] = [buildLead(), buildLead()];
  const { result } = await renderAccountHook(
    () => ({
      ...useRecordActions(),
      ...useSyncActions(),
      records: [useAgent(), useRecord('lead', otherLead.id), useRecords('visit')],
    }),
    { leads: [editedLead, otherLead] }
  );
  const firstRenderResult = result.current;

  await act(async () => {
    await result.current.updateRecord('lead', editedLead.id, { notes: 'Has a dog' });
    await result.current.syncNow();
  });

  expect(result.current).toBe(firstRenderResult);
});
