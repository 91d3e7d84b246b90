import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab } from './interactions';
import { renderApp } from './renderApp';
import { serverHttp } from './testServer';

export function getLeadNames() {
  return screen.queryAllByTestId('lead-name').map((element) => element.props.children);
}

export async function waitForLeadNames(expectedNames) {
  await waitFor(() => expect(getLeadNames()).toEqual(expectedNames));
}

export async function openLead(name) {
  await openTab('Leads');
  await fireEvent.press(await screen.findByText(name));
}

/** Seeds `lead` with the records of `seed`, and opens its detail screen. */
export async function renderLeadDetails(lead, seed = {}) {
  const app = await renderApp({ leads: [lead], ...seed });
  await openLead(lead.name);
  return app;
}

export async function toggleCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Waits until the app's edits have given the server exactly one lead, with `expectedFields`. */
export async function waitForServerLead(app, expectedFields) {
  await waitFor(async () => {
    const { data } = await app.account.api.listLeads();
    expect(data.items).toMatchObject([expectedFields]);
  });
}

async function postPublicForm(path, fields) {
  const response = await serverHttp.post(path, new URLSearchParams(fields).toString(), {
    maxRedirects: 0,
  });
  expect(response.status).toBe(303);
}

/** Submits the public enquiry form as a visitor, then syncs the app. */
export async function receiveEnquiry(app, fields) {
  await postPublicForm(`/@${app.account.agent.slug}/enquiries`, fields);
  await app.sync();
}

/** Answers on the public page of the agent's only shortlist, then syncs the app. */
export async function receiveShortlistAnswer(app, fields) {
  const [shortlist] = await fetchShortlists(app);
  await postPublicForm(`/s/${shortlist.token}/answers`, fields);
  await app.sync();
}

export async function fetchShortlists(app) {
  const { data } = await app.account.api.listShortlists();
  return data.items;
}

/** Returns the only URL that the app has opened, decoded. */
export async function waitForWhatsAppUrl(app) {
  await waitFor(() => expect(app.services.linking.openedUrls).toHaveLength(1));
  return decodeURIComponent(app.services.linking.openedUrls[0]);
}
