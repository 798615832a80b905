import { getAccess, selectEntitlement } from '..';

const NOW_MS = Date.parse('2027-06-01T12:00:00Z');

function createEntitlement(overrides) {
  return {
    userId: 'user',
    tier: 'premium',
    productTerm: '1m',
    expiresAt: '2027-07-01T12:00:00Z',
    state: 'active',
    purchaseId: 'first',
    ...overrides,
  };
}

describe('getAccess', () => {
  it('gives a user without an entitlement three saved routes and no premium feature', () => {
    expect(getAccess(null, NOW_MS)).toEqual({ state: 'none', isPremium: false, maxSavedRouteCount: 3 });
  });

  it.each([
    ['none', false],
    ['active', true],
    ['grace', true],
    ['expired', false],
  ])('state %s gives isPremium %s', (state, expectedIsPremium) => {
    expect(getAccess(createEntitlement({ state }), NOW_MS).isPremium).toBe(expectedIsPremium);
  });

  it.each(['active', 'grace'])('moves state %s to expired at expiresAt', state => {
    const entitlement = createEntitlement({ state, expiresAt: '2027-06-01T14:00:00+02:00' });

    expect(getAccess(entitlement, NOW_MS - 1).state).toBe(state);
    expect(getAccess(entitlement, NOW_MS)).toEqual({ state: 'expired', isPremium: false, maxSavedRouteCount: 3 });
  });

  it('never expires an entitlement without expiresAt', () => {
    expect(getAccess(createEntitlement({ expiresAt: null }), NOW_MS * 2).isPremium).toBe(true);
  });
});

describe('selectEntitlement', () => {
  it('lets the store end the current purchase early', () => {
    const refunded = createEntitlement({ state: 'none' });

    expect(selectEntitlement(createEntitlement(), refunded, NOW_MS)).toBe(refunded);
  });

  it("keeps an operator's grant when an expired purchase is restored", () => {
    const grant = createEntitlement({ purchaseId: null });

    expect(selectEntitlement(grant, createEntitlement({ state: 'expired' }), NOW_MS)).toBe(grant);
  });

  it('takes another purchase that lasts longer', () => {
    const longer = createEntitlement({ purchaseId: 'second', expiresAt: '2028-06-01T12:00:00Z' });

    expect(selectEntitlement(createEntitlement(), longer, NOW_MS)).toBe(longer);
  });
});
