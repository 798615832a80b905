import { createInterface } from 'node:readline';

import { ApiError, parseRequest } from '@keelway/domain/api';
import { routeRequestSchema } from '@keelway/domain/route';
import { Command } from 'commander';

import { loadNetwork, type Network, planRoute } from '.';

function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new ApiError('INVALID_REQUEST', `request: ${(error as SyntaxError).message}`);
  }
}

/** Returns the response to one request line, or its refusal. */
function answerLine(network: Network, line: string): unknown {
  try {
    return planRoute(network, parseRequest(routeRequestSchema, parseJsonLine(line)), { nowMs: Date.now() });
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: { code: error.code, message: error.message, ...error.context } };
    }
    throw error;
  }
}

async function answerRequests({ network: networkDirectory }: { network: string }): Promise<void> {
  const network = loadNetwork(networkDirectory);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // `trim` also removes a byte order mark.
    const text = line.trim();
    if (text !== '') {
      process.stdout.write(`${JSON.stringify(answerLine(network, text))}\n`);
    }
  }
}

const command = new Command('route')
  .description('Reads one JSON route request a line from stdin, and prints one response or refusal a line.')
  .requiredOption('--network <directory>', 'the output directory of network:build')
  .action(answerRequests);

command.parseAsync().catch((error: Error) => command.error(`error: ${error.message}`));
