import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildWaterLossTopic(nation: Nation): TopicTemplate {
  return {
    kind: 'other',
    icon: 'water',
    title: 'Loss of water',
    sections: {
      danger: ['If you are told not to drink the water at all, boiling it does not make it safe.'],
      before: [
        'Store drinking water for three days. Each person needs 2.5 to 3 litres a day.',
        'If you would need water brought to you, join your water company’s priority register.',
        'If you have a private supply, make your own plan for when it fails.',
      ],
      during: [
        `If you are on mains water, call ${getCallTarget(nation, 'water')} to report the problem.`,
        'Find out where bottled water or a water tank will be.',
        'Boil water from a tank before you drink it.',
        'Save water for washing your hands. A bath can wait.',
        'If you are told to boil your water, boil it for drinks, brushing teeth, food, ice and pets.',
        'Once boiled water has cooled, keep it in the fridge for no more than 24 hours.',
        'Before using bottled water for baby formula, check the label. Sodium must be under 200 mg a litre and sulphate under 250 mg a litre.',
        'Boil bottled water for formula too. Mix the feed at 70°C or hotter, and let it cool before feeding.',
      ],
      after: [
        'Run the cold tap in the kitchen until the water is clear.',
        'Keep following any notice about your water until it is lifted.',
      ],
    },
  };
}
