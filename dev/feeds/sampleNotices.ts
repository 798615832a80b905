import { type NoticeDraft, noticeDraftsSchema } from '@keelway/domain/notice';
import { formatInstant, MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';

import { findSampleLine } from './sampleRegionData';

/** Model-written notices in the sample region, dated relative to `nowMs`. None limits one of the sample trips. */
export function createSampleNotices(nowMs: number): NoticeDraft[] {
  const getInstantInDays = (dayCount: number): string =>
    formatInstant(nowMs - (nowMs % MS_PER_HOUR) + dayCount * MS_PER_DAY);

  return noticeDraftsSchema.parse([
    {
      id: 'sample-rathausschleuse',
      title: 'Rathausschleuse closed for gate repairs',
      body: 'Both chambers are closed while the lower gates are replaced. The Alster cannot be reached from the Elbe.\n\nBoats can wait at the City Sporthafen.',
      region: 'Alsterfleet · Hamburg',
      publishedAt: getInstantInDays(0),
      validFrom: getInstantInDays(-1),
      validUntil: getInstantInDays(12),
      positions: [{ lat: 53.5513, lon: 9.9915 }],
      limitationCode: 'OBSTRU',
    },
    {
      id: 'sample-kattwyk',
      title: 'Kattwykbrücke does not lift during cable works',
      body: 'The lift span stays down. Boats that fit under the closed bridge can pass at any time.',
      region: 'Süderelbe · Hamburg',
      publishedAt: getInstantInDays(-2),
      validFrom: getInstantInDays(3),
      validUntil: getInstantInDays(9),
      positions: [{ lat: 53.4945, lon: 9.9515 }],
      limitationCode: 'NOSERV',
    },
    {
      id: 'sample-elbe-level',
      title: 'Upper Elbe expected to rise 40 cm',
      body: 'Rain in the upper catchment reaches Lauenburg this week. Expect driftwood, and less height under the bridges.',
      region: 'Elbe · Lauenburg',
      publishedAt: getInstantInDays(-4),
      validFrom: getInstantInDays(-4),
      validUntil: getInstantInDays(5),
    },
    {
      id: 'sample-regatta',
      title: 'Speed limit during regatta week',
      body: 'Keep below 6 knots between Düsternbrook and Holtenau, and give way to the race fleets.',
      region: 'Kiel Fjord · Schleswig-Holstein',
      publishedAt: getInstantInDays(-10),
      validFrom: getInstantInDays(-3),
      validUntil: getInstantInDays(4),
      positions: [
        { lat: 54.3365, lon: 10.165 },
        { lat: 54.3655, lon: 10.17 },
      ],
      limitationCode: 'SPEED',
    },
    {
      id: 'sample-canal-dues',
      title: 'Canal dues can be paid at new ticket machines',
      body: 'Pleasure craft pay at the waiting berths in Holtenau and Brunsbüttel. Keep the receipt on board.',
      region: 'Kiel Canal',
      publishedAt: getInstantInDays(-18),
      validFrom: getInstantInDays(-18),
    },
    {
      // Too old for the news list, and still valid for routing.
      id: 'sample-flemhude',
      title: 'Shoal in the Flemhuder See',
      body: 'Silt has built up in the channel to the anchorage. It will be dredged next season.',
      region: 'Kiel Canal',
      publishedAt: getInstantInDays(-45),
      validFrom: getInstantInDays(-40),
      positions: [findSampleLine('Flemhuder See')[3]],
      limitationCode: 'AVADEP',
      valueM: 1.1,
    },
  ]);
}
