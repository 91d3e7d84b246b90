import { act } from '@testing-library/react-native';

import { buildProperty } from '../tests/support/builders';
import { renderAccountHook } from '../tests/support/renderAccountHook';
import { serverHttp } from '../tests/support/testServer';
import { useMediaUrl, usePublicUrls } from './usePublicUrls';
import { useRecords } from './useRecords';
import { useSyncActions } from './useSync';

function usePropertyUrls() {
  const [property] = useRecords('property');
  return {
    ...useSyncActions(),
    pageUrl: usePublicUrls().getPropertyUrl(property),
    photoUrl: useMediaUrl()(property.photos[0].storageKey, 480),
  };
}

it("links a cached property under the agent's new slug", async () => {
  const { result, account } = await renderAccountHook(usePropertyUrls, {
    properties: [buildProperty()],
  });
  await account.api.updateAgent({ body: { slug: `${account.agent.slug}-new` } });

  await act(() => result.current.syncNow());

  expect((await serverHttp.head(result.current.pageUrl)).status).toBe(200);
});

it("links a photo's WebP variant", async () => {
  const { result } = await renderAccountHook(usePropertyUrls, { properties: [buildProperty()] });

  const response = await serverHttp.head(result.current.photoUrl);

  expect(response.headers['content-type']).toBe('image/webp');
});
