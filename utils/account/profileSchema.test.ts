import { buildAgent } from '../../tests/support/builders';
import { getChangedFields } from '../changedFields';
import { getProfileFormValues, profileSchema } from './profileSchema';

const agent = buildAgent({ phone: '+5531988887777', countryCode: 'BR' });

function parseProfile(values) {
  return profileSchema.safeParse({ ...getProfileFormValues(agent), ...values });
}

function getInvalidFieldNames(values) {
  return parseProfile(values).error.issues.map((issue) => issue.path[0]);
}

describe('profileSchema', () => {
  it('finds no change in an untouched form', () => {
    expect(getChangedFields(agent, parseProfile({}).data)).toEqual({});
  });

  it('stores an emptied phone as null', () => {
    expect(parseProfile({ phone: ' ' }).data.phone).toBeNull();
  });

  it('rejects a phone with no area code', () => {
    expect(getInvalidFieldNames({ phone: '98888-7777' })).toEqual(['phone']);
  });

  it('rejects a bio of 501 characters', () => {
    expect(getInvalidFieldNames({ bio: 'a'.repeat(501) })).toEqual(['bio']);
  });

  it('reports an invalid name and phone together', () => {
    expect(getInvalidFieldNames({ name: ' ', phone: '123' })).toEqual(['name', 'phone']);
  });
});
