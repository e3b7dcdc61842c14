import type { Nation } from '../communities/schema';

export const EMERGENCY_NUMBER = '999';

/** In display order. */
export const NATIONAL_NUMBER_IDS = [
  'emergency',
  'power',
  'gas',
  'medical',
  'flood',
  'water',
  'police',
  'samaritans',
] as const;
export type NationalNumberId = (typeof NATIONAL_NUMBER_IDS)[number];

export interface NationalNumber {
  id: NationalNumberId;
  name: string;
  /** Null where the nation has no single number. `description` then says whom to call. */
  phone: string | null;
  description: string;
}

type NumberTable = Record<NationalNumberId, Omit<NationalNumber, 'id'>>;

const DEFAULT_NUMBERS: NumberTable = {
  emergency: {
    name: 'Emergency services',
    phone: EMERGENCY_NUMBER,
    description: 'Ambulance, fire, police or Coastguard, when a life is in danger.',
  },
  power: {
    name: 'Power cut line',
    phone: '105',
    description: 'Report a power cut or a damaged power line.',
  },
  gas: {
    name: 'Gas emergency line',
    phone: '0800 111 999',
    description: 'For a gas leak, or carbon monoxide from a gas appliance. Call from outside.',
  },
  medical: {
    name: 'NHS urgent advice',
    phone: '111',
    description: 'Urgent medical advice when no life is in danger.',
  },
  flood: {
    name: 'Floodline',
    phone: '0345 988 1188',
    description: 'Flood warnings and advice, day and night. It is not a rescue service.',
  },
  water: {
    name: 'Your water company',
    phone: null,
    description: 'For a problem with the water supply or sewers, call the company that supplies your home.',
  },
  police: {
    name: 'Police, not urgent',
    phone: '101',
    description: 'Speak to the police when it is not an emergency.',
  },
  samaritans: {
    name: 'Samaritans',
    phone: '116 123',
    description: 'Someone to talk to if you are finding it hard to cope.',
  },
};

const WATER_DESCRIPTION = 'Report a problem with the water supply or sewers.';

const NATION_OVERRIDES: Record<Nation, Partial<NumberTable>> = {
  england: {},
  wales: {},
  scotland: {
    medical: { ...DEFAULT_NUMBERS.medical, name: 'NHS 24' },
    water: { name: 'Scottish Water', phone: '0800 0778 778', description: WATER_DESCRIPTION },
  },
  northern_ireland: {
    power: { ...DEFAULT_NUMBERS.power, name: 'NIE Networks', phone: '03457 643 643' },
    gas: { ...DEFAULT_NUMBERS.gas, phone: '0800 002 001' },
    medical: {
      name: 'Your GP',
      phone: null,
      description:
        'For urgent medical advice, call your own GP. When they are closed, call your GP out-of-hours service.',
    },
    flood: {
      name: 'Flooding Incident Line',
      phone: '0300 2000 100',
      description: 'Report flooding, day and night. It is not a rescue service.',
    },
    water: { name: 'NI Water', phone: '03457 440088', description: WATER_DESCRIPTION },
  },
};

export function getNationalNumber(nation: Nation, id: NationalNumberId): NationalNumber {
  return { id, ...(NATION_OVERRIDES[nation][id] ?? DEFAULT_NUMBERS[id]) };
}

export function getNationalNumbers(nation: Nation): NationalNumber[] {
  return NATIONAL_NUMBER_IDS.map((id) => getNationalNumber(nation, id));
}
