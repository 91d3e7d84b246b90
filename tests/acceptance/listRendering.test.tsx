import { screen } from '@testing-library/react-native';
import intersection from 'lodash/intersection';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import * as pendingMarkModule from '../../components/sync/PendingMark';
import { MemoryApi } from '../../dev/memoryServer/memoryApi';
import { buildLead, buildProperty, buildVisit } from '../support/builders';
import { buildTimestamp, renderCalendar, TODAY } from '../support/calendar';
import { startMemoryServer } from '../support/faultServers';
import { openTab, pressButton } from '../support/interactions';

const RECORD_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 60;

const RECORD_BUILDERS = {
  property: buildProperty,
  lead: buildLead,
  visit: () =>
    buildVisit({
      propertyId: null,
      propertyTitle: 'Loft',
      startAt: buildTimestamp(TODAY, '15:00'),
    }),
};

// Every row renders one PendingMark, so its calls are the renders of the rows.
const pendingMarkSpy = jest.spyOn(pendingMarkModule, 'PendingMark');

function getRenderedRecordIds() {
  return uniq(pendingMarkSpy.mock.calls.map(([props]) => props.recordId));
}

async function renderLongList(tab, recordType) {
  const memoryApi = new MemoryApi();
  const server = await startMemoryServer(memoryApi);
  const app = await renderCalendar({ serverUrl: server.url });
  const [memoryAccount] = memoryApi.accounts;
  for (const record of times(RECORD_COUNT, () => RECORD_BUILDERS[recordType]())) {
    memoryAccount.writeRow(recordType, record.id, record);
  }
  await openTab(tab);
  pendingMarkSpy.mockClear();
  await app.sync();
  return { app, memoryAccount };
}

describe.each([
  ['Home', 'property', 'title'],
  ['Explore', 'property', 'title'],
  ['Calendar', 'visit', 'propertyTitle'],
  ['Leads', 'lead', 'name'],
])('%s with 200 records', (tab, recordType, titleField) => {
  it('renders only the rows near the viewport', async () => {
    await renderLongList(tab, recordType);

    expect(getRenderedRecordIds().length).toBeGreaterThan(1);
    expect(getRenderedRecordIds().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('renders only the row of an edited record', async () => {
    const { app, memoryAccount } = await renderLongList(tab, recordType);
    const mountedIds = getRenderedRecordIds();
    const [id] = mountedIds;
    const { record } = memoryAccount.findRow(recordType, id);
    pendingMarkSpy.mockClear();

    memoryAccount.writeRow(recordType, id, { ...record, [titleField]: 'Edited' });
    await app.sync();

    await screen.findByText('Edited');
    // FlashList may also mount a few more rows beyond the viewport.
    expect(intersection(getRenderedRecordIds(), mountedIds)).toEqual([id]);
  });
});

it("renders only the lead picker's options near the viewport", async () => {
  await renderLongList('Calendar', 'lead');
  await pressButton('New visit');

  await pressButton('Lead');

  const options = await screen.findAllByRole('radio', { name: /João/ });
  expect(options.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
