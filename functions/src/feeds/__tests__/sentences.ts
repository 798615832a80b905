import { AisEncode } from 'ggencoder';

export function encodePosition(fields = {}): string {
  return new AisEncode({ aistype: 1, mmsi: 211000001, lat: 54.25, lon: 10.25, sog: 6.5, cog: 90, hdg: 88, ...fields })
    .nmea;
}

export function encodeName(shipname: string, mmsi = 211000001): string {
  return new AisEncode({ aistype: 5, mmsi, shipname }).nmea;
}

export function getPayload(sentence: string): string {
  return sentence.split(',')[5];
}

/** Frames `fields` as a sentence with its checksum. */
export function createSentence(fields: string): string {
  const body = `AIVDM,${fields}`;
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte, 0);
  return `!${body}*${checksum.toString(16).padStart(2, '0').toUpperCase()}`;
}
