// The part of ggencoder's API that Keelway uses; the package ships no types.
declare module 'ggencoder' {
  /** Decodes one sentence. `session` collects the fragments of a multi-sentence message. */
  export class AisDecode {
    constructor(sentence: string, session: object);
    valid: boolean;
    aistype: number;
    /** Padded to nine digits. */
    mmsi: string;
    /** The payload's length in six-bit characters. */
    msglen: number;
    lat: number;
    lon: number;
    sog: number;
    cog: number;
    hdg: number;
    shipname?: string;
  }

  export class AisEncode {
    constructor(message: { aistype: number; mmsi: number } & Record<string, number | string>);
    nmea: string;
  }
}
