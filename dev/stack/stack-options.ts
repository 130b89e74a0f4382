import { parseArgs } from 'node:util';

import { ENTITLEMENT_STATES } from '@/domain/entitlement/entitlement';

import { SetupError } from './setup-error';
import { SCENARIO_NAMES } from '../fake-weather/scenarios';

const USAGE = 'Usage: npm run dev -- [--weather SCENARIO] [--entitlement STATE] [--fresh]';

function parseChoice<Choice extends string>(
  flag: string,
  value: string,
  choices: readonly Choice[],
) {
  const choice = choices.find((candidate) => candidate === value);
  if (choice !== undefined) return choice;
  throw new SetupError(`Unknown --${flag} "${value}". Use one of: ${choices.join(', ')}`);
}

function parseFlags(args: string[]) {
  try {
    return parseArgs({
      args,
      options: {
        weather: { type: 'string', default: 'changeable' },
        entitlement: { type: 'string' },
        fresh: { type: 'boolean', default: false },
      },
    }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message.split('\n')[0]}. ${USAGE}`);
  }
}

export type StackOptions = ReturnType<typeof parseStackOptions>;

export function parseStackOptions(args: string[]) {
  const { weather, entitlement, fresh } = parseFlags(args);
  return {
    weather: parseChoice('weather', weather, [...SCENARIO_NAMES, 'live']),
    entitlement:
      entitlement === undefined
        ? null
        : parseChoice('entitlement', entitlement, ENTITLEMENT_STATES),
    isFreshInstall: fresh,
  };
}
