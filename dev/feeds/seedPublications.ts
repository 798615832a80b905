import type { FuelPrices } from '@keelway/domain/fuel';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';
import { getFirestore } from 'firebase-admin/firestore';

import { publishFuelPrices } from '../../functions/src/fuelPrices/fuelPriceStore';
import { publishNotices } from '../../functions/src/notices/noticeStore';
import type { SeedContext } from '../backend/standIns';
import { createSampleNotices } from './sampleNotices';
import { listSamplePoints } from './sampleRegionData';

/** Model-written prices for the fuels that each sample station sells. */
function createSampleFuelPrices(nowMs: number): FuelPrices[] {
  return listSamplePoints('waterway', 'fuel').map(({ lat, lon, tags }, index) => {
    const getPrice = (baseCents: number): number => (baseCents + index * 2) / 100;
    return {
      lat,
      lon,
      currency: 'EUR',
      unit: 'litre',
      date: formatInstant(nowMs - (index + 1) * MS_PER_DAY).slice(0, 'YYYY-MM-DD'.length),
      diesel: getPrice(189),
      e5: tags['fuel:octane_95'] ? getPrice(209) : null,
      e10: tags['fuel:e10'] ? getPrice(203) : null,
    };
  });
}

/** Publishes what an editor would: notices and fuel prices. */
export async function seedPublications({ adminApp }: SeedContext): Promise<void> {
  const firestore = getFirestore(adminApp);
  await publishNotices(firestore, createSampleNotices(Date.now()), Date.now());
  await publishFuelPrices(firestore, createSampleFuelPrices(Date.now()));
}
