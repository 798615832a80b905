import { JSONParser } from '@streamparser/json';

import { BuildError, getErrorMessage } from '../BuildError';
import { type FeatureHandler, parseGeoJson } from './sourceFeature';

const LINE_FEED = 0x0a;
/** Starts each line of a GeoJSON text sequence (RFC 8142), which `osmium export` writes by default. */
const RECORD_SEPARATOR = '\u001e';

interface LineConsumer {
  /** Takes the next bytes of the current line, with its line feed if they complete it. */
  write(bytes: Buffer): void;
  end(): void;
}

/** Feeds `chunks` to `consumer`, and prefixes any error with the source name and line number. */
async function consumeLines(sourceName: string, chunks: AsyncIterable<Buffer>, consumer: LineConsumer): Promise<void> {
  let lineNumber = 1;
  try {
    for await (const chunk of chunks) {
      for (let start = 0; start < chunk.length;) {
        const lineFeedIndex = chunk.indexOf(LINE_FEED, start);
        const end = lineFeedIndex === -1 ? chunk.length : lineFeedIndex + 1;
        consumer.write(chunk.subarray(start, end));
        lineNumber += lineFeedIndex === -1 ? 0 : 1;
        start = end;
      }
    }
    consumer.end();
  } catch (error) {
    throw new BuildError(`${sourceName}, line ${lineNumber}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Reads one GeoJSON object a line, and returns the number of objects. */
export async function readGeoJsonLines(
  sourceName: string,
  chunks: AsyncIterable<Buffer>,
  onFeature: FeatureHandler,
): Promise<number> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let pendingParts: Buffer[] = [];
  let objectCount = 0;

  function parseLine(): void {
    const bytes = pendingParts.length === 1 ? pendingParts[0] : Buffer.concat(pendingParts);
    const text = decoder.decode(bytes).replace(RECORD_SEPARATOR, '').trim();
    pendingParts = [];
    if (text !== '') {
      parseGeoJson(JSON.parse(text)).forEach(onFeature);
      objectCount += 1;
    }
  }

  await consumeLines(sourceName, chunks, {
    write(bytes) {
      pendingParts.push(bytes);
      if (bytes.at(-1) === LINE_FEED) {
        parseLine();
      }
    },
    end: parseLine,
  });
  return objectCount;
}

/** Reads one GeoJSON document. The members of a collection are parsed and released one at a time. */
export async function readGeoJsonDocument(
  sourceName: string,
  chunks: AsyncIterable<Buffer>,
  onFeature: FeatureHandler,
): Promise<void> {
  const parser = new JSONParser({
    paths: ['$.features.*', '$.geometries.*', '$.type', '$.geometry', '$.properties', '$.coordinates'],
    keepStack: false,
  });
  const root: Record<string, unknown> = { features: [], geometries: [] };

  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) {
      root[String(key)] = value;
      return;
    }
    // A document is often a single line, so the message names the member too.
    try {
      parseGeoJson(value).forEach(onFeature);
    } catch (error) {
      throw new BuildError(`${stack[1].key}[${key}]: ${getErrorMessage(error)}`, { cause: error });
    }
  };

  await consumeLines(sourceName, chunks, {
    write: bytes => parser.write(bytes),
    end() {
      if (!parser.isEnded) {
        throw new BuildError('the JSON document is incomplete; the file is truncated or empty');
      }
      parseGeoJson(root).forEach(onFeature);
    },
  });
}
