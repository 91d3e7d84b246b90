import { getChangedFields } from './changedFields';

describe('getChangedFields', () => {
  it('returns only the fields whose value changed', () => {
    const changes = getChangedFields({ name: 'Ana', bio: '' }, { name: 'Ana', bio: 'Hello' });

    expect(changes).toEqual({ bio: 'Hello' });
  });

  it('compares arrays by content', () => {
    expect(getChangedFields({ ids: ['a', 'b'] }, { ids: ['a', 'b'] })).toEqual({});
  });

  it('returns a field that was cleared to null', () => {
    expect(getChangedFields({ phone: '+5531988887777' }, { phone: null })).toEqual({ phone: null });
  });
});
