import { screen } from '@testing-library/react-native';

import { parseLocalDay } from '../../utils/localDays';
import { buildLead } from '../support/builders';
import { pickDate } from '../support/dateFields';
import { openTab, pressButton } from '../support/interactions';
import { renderLeadDetails, waitForLeadNames, waitForServerLead } from '../support/leadScreens';
import { renderApp } from '../support/renderApp';

const TODAY = '2031-03-10';

async function setDeviceDay(app, day) {
  app.services.setCurrentTime(parseLocalDay(day));
  await app.sync();
}

it('puts overdue and due leads at the head of the list', async () => {
  const app = await renderApp({
    leads: [
      buildLead({ name: 'Due lead', followUpOn: TODAY }),
      buildLead({ name: 'Overdue lead', followUpOn: '2031-03-08' }),
      buildLead({ name: 'Upcoming lead', followUpOn: '2031-03-11' }),
    ],
  });
  await setDeviceDay(app, TODAY);

  await openTab('Leads');

  await waitForLeadNames(['Overdue lead', 'Due lead', 'Upcoming lead']);
});

it('marks a follow-up as overdue when the app returns on a later day', async () => {
  const app = await renderApp({ leads: [buildLead({ followUpOn: TODAY })] });
  await setDeviceDay(app, TODAY);
  await openTab('Leads');
  await screen.findByText('Follow up today');

  await setDeviceDay(app, '2031-03-11');

  expect(await screen.findByText('Overdue since Mon, Mar 10')).toBeOnTheScreen();
});

it.each([
  ['Tomorrow', '2031-03-11'],
  ['Next week', '2031-03-17'],
])('sets the follow-up with the shortcut %s', async (shortcut, expectedDay) => {
  const app = await renderLeadDetails(buildLead());
  await setDeviceDay(app, TODAY);

  await pressButton(shortcut);

  await waitForServerLead(app, { followUpOn: expectedDay });
});

it('sets the follow-up with the date picker', async () => {
  const app = await renderLeadDetails(buildLead());
  await setDeviceDay(app, TODAY);

  await pickDate('Next follow-up', '2031-04-02');

  await waitForServerLead(app, { followUpOn: '2031-04-02' });
});

it('clears a due follow-up that is marked done', async () => {
  const app = await renderLeadDetails(buildLead({ followUpOn: TODAY }));
  await setDeviceDay(app, TODAY);

  await pressButton('Mark done');

  await waitForServerLead(app, { followUpOn: null });
});
