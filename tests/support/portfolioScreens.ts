import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';

import { openTab, pressButton } from './interactions';

/** FlashList recycles its cells, so their `index` prop, not the tree, gives the display order. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

export async function expectPropertyTitles(expectedTitles) {
  await waitFor(() => {
    const titles = sortBy(screen.queryAllByTestId('property-title'), getListIndex);
    expect(titles.map((title) => title.props.children)).toEqual(expectedTitles);
  });
}

export async function openPropertyDetails({ title }) {
  await openTab('Explore');
  await pressButton(new RegExp(`^${title}`));
}

export async function togglePropertyActive({ title }, isActive) {
  await openTab('Explore');
  const toggle = await screen.findByLabelText(`Active: ${title}`);
  await fireEvent(toggle, 'valueChange', isActive);
}

export async function fetchServerProperty(app, { id }) {
  const { data } = await app.account.api.listProperties();
  return data.items.find((property) => property.id === id);
}
