import { PRESET_BOATS } from '@keelway/domain/boat';

import { createI18n } from '../../../../i18n';
import { createQuantityFormat } from '../../../../utils/quantityFormat';
import { describeFit } from '../fitDescription';

const { t } = createI18n(['en']);
const format = createQuantityFormat(t, 'en', { units: 'metric', prefersNauticalUnits: false });
const BOAT = { id: '1', name: 'Marlin', profile: { ...PRESET_BOATS.motor, airDraftM: 2.4 } };
const HEIGHT_NEED = 'You need 2.7 m: air draft 2.4 m + 0.3 m margin';

const createBridge = span => ({
  kind: 'bridge',
  spans: [{ type: 'fixed', clearanceM: null, openClearanceM: null, widthM: null, ...span }],
  chamberLengthM: null,
  chamberWidthM: null,
});
const createLock = (chamberLengthM, chamberWidthM) => ({ kind: 'lock', spans: [], chamberLengthM, chamberWidthM });

describe('describeFit', () => {
  it.each([
    [
      'a high bridge',
      createBridge({ clearanceM: 2.7 }),
      'success',
      'Marlin fits',
      '0.3 m to spare above your air draft of 2.4 m',
    ],
    ['a bridge within the margin', createBridge({ clearanceM: 2.69 }), 'danger', 'Marlin does not fit', HEIGHT_NEED],
    ['a bridge of unknown height', createBridge({}), 'warning', 'Height unknown', HEIGHT_NEED],
    [
      'a low opening bridge',
      createBridge({ type: 'opening', clearanceM: 1.6 }),
      'warning',
      'Must open for Marlin',
      HEIGHT_NEED,
    ],
    [
      'a lift bridge of unknown open height',
      createBridge({ type: 'lift', clearanceM: 1 }),
      'warning',
      'Height unknown',
      HEIGHT_NEED,
    ],
    [
      'a narrow bridge',
      createBridge({ clearanceM: 5, widthM: 3 }),
      'danger',
      'Marlin does not fit',
      'You need a width of 3.4 m',
    ],
    ['a short lock', createLock(9, 5), 'danger', 'Marlin does not fit', 'You need a length of 10.0 m'],
    [
      'a lock of unknown width',
      createLock(40, null),
      'warning',
      'Lock size unknown',
      'Your boat is 10.0 m long and 3.4 m wide',
    ],
  ])('describes %s', (_description, limits, tone, title, message) => {
    const description = describeFit(t, format, limits, BOAT);

    expect({ ...description, message: description.message.replace(/\u00a0/g, ' ') }).toEqual({ tone, title, message });
  });

  it("keeps a boat's name with markup and braces as text", () => {
    const boat = { ...BOAT, name: '<i>"{{boat}}"</i> $&' };

    expect(describeFit(t, format, createLock(40, 5), boat).title).toBe('<i>"{{boat}}"</i> $& fits');
  });
});
