import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildWildfireTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');

  return {
    kind: 'other',
    icon: 'fire',
    title: 'Wildfire',
    sections: {
      danger: [`If you see a wildfire, get to safety and call ${emergencyNumber}. Do not try to fight it.`],
      before: [
        'Plan how you would get away, with any animals.',
        'Make sure your house name can be seen from the road.',
        'Do not light fires in the countryside.',
        'Use a barbecue only where signs allow it, and never leave it alone.',
        'Put cigarettes out completely.',
        'Take your litter home.',
      ],
      during: [
        'Move to a safe place.',
        `Call ${emergencyNumber}, even if you think someone else already has.`,
        'If you are told to leave, go.',
        'If you are told to stay indoors, keep the windows shut.',
      ],
      after: ['If you had to leave, wait until you are told you can go back.'],
    },
  };
}
