import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildHeatTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');

  return {
    kind: 'severe_weather',
    icon: 'heat',
    title: 'Hot weather',
    sections: {
      danger: [
        `Call ${emergencyNumber} for any one sign of heatstroke: a very high temperature, hot dry skin, a racing heart, fast or difficult breathing, confusion, clumsiness, a fit or passing out.`,
        'Never leave a child, an older person or a pet in a parked car.',
        'However hot the day, open water can give you cold shock. If it does, float on your back until your breathing settles.',
      ],
      before: [
        'Agree who will check on babies and on anyone who is older, ill or alone.',
        'Read the labels on your medicines to see how cool they must be kept.',
      ],
      during: [
        'Stay in the shade from 11am to 3pm.',
        'Drink water often.',
        'Cover windows that face the sun.',
        'Open the windows when it is cooler outside than in.',
        'Watch for heat exhaustion: tiredness, dizziness, headache, sickness, heavy sweating, cramps or thirst.',
        'Move anyone with those signs somewhere cool.',
        'Take off their extra layers.',
        'Give them water to drink.',
        'Sponge and fan their skin.',
        `Stay with them. For advice, call ${getCallTarget(nation, 'medical')}.`,
        `Call ${emergencyNumber} if they are still unwell after 30 minutes of cooling and drinks.`,
        'While you wait for help, keep cooling them with a wet sheet or cold water.',
        'If they are unconscious and breathing normally, put them in the recovery position.',
        'If they are unconscious and not breathing normally, start CPR.',
        `If someone is in trouble in the water, call ${emergencyNumber}. Ask for the Coastguard at the coast, or the fire service inland.`,
      ],
    },
  };
}
