import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildFloodingTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');
  const floodNumber = getCallTarget(nation, 'flood');
  const hasFloodline = nation !== 'northern_ireland';

  return {
    kind: 'flooding',
    icon: 'flood',
    title: 'Flooding',
    sections: {
      danger: [
        `In immediate danger, call ${emergencyNumber}. If you are told to leave, go.`,
        'Never go into floodwater, on foot or by car. Stay away from riverbanks and bridges.',
        'Never touch anything electrical while standing in water.',
      ],
      before: [
        ...(hasFloodline ? [`Sign up for free flood warnings. Floodline can help on ${floodNumber}.`] : []),
        ...(nation === 'england'
          ? [
              'Learn the three levels. A flood alert means get ready. A flood warning means act now. A severe flood warning means lives are at risk.',
            ]
          : []),
        'Pack a bag with your medicines and insurance papers.',
        'Find out how to turn off your gas, electricity and water.',
        'Check that your insurance covers flooding.',
        'Keep flood covers for your doors and airbricks to hand.',
      ],
      during: [
        'Move people and pets somewhere safe.',
        'If it is safe to, turn off the gas, electricity and water.',
        'Fit your flood barriers and covers.',
        'If it is safe to, move valuables and the car out of the water’s way.',
        'If water is coming in, wait upstairs by a window that you could be rescued through.',
        'Stay out of cellars. They fill quickly.',
        hasFloodline
          ? `Call Floodline on ${floodNumber} for warnings and advice, day or night.`
          : `Call ${floodNumber} to report the flood, day or night.`,
      ],
      after: [
        'Go home only once it is safe.',
        'Leave the gas and electricity off until a professional has checked them.',
        'Call your insurer.',
        'Take photographs before you throw anything away.',
        'Wear gloves, boots and a mask to clean up, with any cuts covered.',
        'Wash your hands after cleaning up.',
        'Throw away any food that the water touched.',
        'Pump water out only when the level outside is lower than inside.',
        'Keep generators outdoors. They give off carbon monoxide.',
        `If you get a fever, diarrhoea or stomach pain, call ${getCallTarget(nation, 'medical')}.`,
      ],
    },
  };
}
