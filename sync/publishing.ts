import type { Account } from './account';

/** Activates a saved draft. Each step can be repeated, so a failure leaves the draft as it is. */
export async function publishProperty(account: Account, propertyId: string): Promise<void> {
  const { api, syncEngine, photoQueue, recordActions } = account;
  await syncEngine.pushRecordEdits(propertyId);
  await photoQueue.pushChanges(propertyId);
  // The uploads may have queued a photo order.
  await syncEngine.pushRecordEdits(propertyId);

  const { data: property } = await api.updateProperty({
    path: { id: propertyId },
    body: { status: 'active' },
  });
  await recordActions.storeRecord('property', property);
}
