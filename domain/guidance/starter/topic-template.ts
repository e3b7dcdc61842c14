import type { Nation } from '../../communities/schema';
import { getNationalNumber, type NationalNumberId } from '../../contacts/national-numbers';
import type { GuidanceTopic } from '../schema';
import type { StepSection } from '../steps';

export interface TopicTemplate extends Pick<GuidanceTopic, 'kind' | 'icon' | 'title'> {
  sections: Partial<Record<StepSection, string[]>>;
}

const CALL_TARGETS_WITHOUT_NUMBER: Partial<Record<NationalNumberId, string>> = {
  medical: 'your GP or the GP out-of-hours service',
  water: 'your water company',
};

/** The text that follows "call" in a step: the phone number, or the service where `nation` has no single number. */
export function getCallTarget(nation: Nation, id: NationalNumberId): string {
  const target = getNationalNumber(nation, id).phone ?? CALL_TARGETS_WITHOUT_NUMBER[id];
  if (!target) throw new Error(`No call target for id "${id}" in nation "${nation}"`);
  return target;
}
