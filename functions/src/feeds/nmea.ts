import type { AisTarget } from '@keelway/domain/ais';
import { latLngSchema } from '@keelway/domain/geo';
import { formatInstant, MS_PER_SECOND } from '@keelway/domain/time';
import { AisDecode } from 'ggencoder';

const POSITION_MESSAGE_TYPES = [1, 2, 3, 18, 19];
const NAME_MESSAGE_TYPES = [5, 19, 24];
/** The decoder reads missing bits as zeros; this many characters reach the end of the heading field. */
const MIN_POSITION_PAYLOAD_LENGTH = 23;
const SPEED_NOT_AVAILABLE_KN = 102.3;
/** Course 360 and heading 511 mean "not available"; the values between them are not used. */
const FULL_CIRCLE_DEG = 360;

/** An AIS sentence with an optional tag block before it. */
const SENTENCE_PATTERN =
  /(?:\\(?<tagBlock>[^\\\r\n]{1,200})\\)?(?<sentence>![A-Z]{2}VD[MO],\d,\d,(?<sessionKey>\d?,\w?),[0-W`-w]{1,200},\d\*[\dA-Fa-f]{2})/g;
const TAG_BLOCK_TIME_PATTERN = /(?:^|,)c:(\d+)/;

type PositionReport = Omit<AisTarget, 'name'>;

interface AisBatch {
  reports: PositionReport[];
  nameByMmsi: Map<string, string>;
}

/** A tag block's time marks a delayed report as old; it never lies after `nowMs`. */
function getReceivedMs(tagBlock: string | undefined, nowMs: number): number {
  const timeSec = tagBlock?.match(TAG_BLOCK_TIME_PATTERN)?.[1];
  return timeSec === undefined ? nowMs : Math.min(nowMs, Number(timeSec) * MS_PER_SECOND);
}

function toPositionReport(message: AisDecode, receivedMs: number): PositionReport | null {
  const position = latLngSchema.safeParse({ lat: message.lat, lon: message.lon });
  if (!position.success || message.msglen < MIN_POSITION_PAYLOAD_LENGTH) {
    return null;
  }
  return {
    mmsi: message.mmsi,
    ...position.data,
    sogKn: message.sog < SPEED_NOT_AVAILABLE_KN ? message.sog : null,
    cogDeg: message.cog < FULL_CIRCLE_DEG ? message.cog : null,
    headingDeg: message.hdg < FULL_CIRCLE_DEG ? message.hdg : null,
    receivedAt: formatInstant(receivedMs),
  };
}

/**
 * Decodes the NMEA 0183 AIS sentences in `text`: plain lines, or strings inside a JSON envelope.
 * Other text, damaged sentences and reports without a position are skipped.
 */
export function decodeAisBatch(text: string, nowMs: number): AisBatch {
  const batch: AisBatch = { reports: [], nameByMmsi: new Map() };
  // Fragments interleave, so each pair of sequence id and channel has its own session.
  const sessionByKey = new Map<string, object>();

  for (const { groups = {} } of text.matchAll(SENTENCE_PATTERN)) {
    const session = sessionByKey.get(groups.sessionKey) ?? {};
    sessionByKey.set(groups.sessionKey, session);
    const message = new AisDecode(groups.sentence, session);
    if (!message.valid) {
      continue;
    }
    sessionByKey.delete(groups.sessionKey);
    if (NAME_MESSAGE_TYPES.includes(message.aistype) && message.shipname) {
      batch.nameByMmsi.set(message.mmsi, message.shipname);
    }
    const report =
      POSITION_MESSAGE_TYPES.includes(message.aistype) &&
      toPositionReport(message, getReceivedMs(groups.tagBlock, nowMs));
    if (report) {
      batch.reports.push(report);
    }
  }
  return batch;
}
