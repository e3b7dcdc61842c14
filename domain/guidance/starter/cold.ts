import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildColdTopic(nation: Nation): TopicTemplate {
  return {
    kind: 'severe_weather',
    icon: 'cold',
    title: 'Cold and snow',
    sections: {
      danger: [
        `Call ${getCallTarget(nation, 'emergency')} if you suspect hypothermia: shivering, cold and pale, blue or grey skin, slurred speech, slow breathing, tiredness or confusion. A baby may be cold, floppy, sleepy or not feeding.`,
        'Never use a hot-water bottle and an electric blanket together.',
      ],
      before: [
        'Find your stop tap, so you can turn the water off quickly.',
        'Keep warm clothes, a blanket, a torch, a spade, food and drink in the car.',
      ],
      during: [
        'Keep your main room at 18°C or warmer.',
        'Shut the curtains and the doors inside your home.',
        'Travel only if you have to.',
        'Ask neighbours who are older or disabled whether they need anything.',
        'If someone has hypothermia, get them under cover while you wait for help.',
        'Take off any wet clothes that they are wearing.',
        'Wrap up their body and head. Do not rub them, or use a hot bath, hot-water bottle or heat lamp.',
        'Keep them talking.',
        'Give them a warm drink and something sweet only if they are fully awake. Never give alcohol.',
      ],
      after: [
        'If a pipe has frozen, turn off the stop tap.',
        'Look along the pipe for splits.',
        'Thaw the pipe slowly, starting at the tap end. Never use a flame.',
        'Spread salt or sand on paths. Do not use water, as it freezes again.',
      ],
    },
  };
}
