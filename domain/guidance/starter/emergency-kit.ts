import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildEmergencyKitTopic(nation: Nation): TopicTemplate {
  return {
    kind: 'other',
    icon: 'kit',
    title: 'Emergency kit',
    sections: {
      danger: [
        `In a fire, do not stop for your kit or anything else. Get out, stay out and call ${getCallTarget(nation, 'emergency')}.`,
      ],
      before: [
        'Find a waterproof bag or box for your kit.',
        'Store water for three days. Each person needs 2.5 to 3 litres a day to drink, or 10 with cooking and washing.',
        'Pack food for three days, with a tin opener.',
        'Pack a torch, a radio and spare batteries.',
        'Pack a first aid kit and your medicines.',
        'Pack wet wipes.',
        'Pack copies of important documents and phone numbers.',
        'Pack spare keys and glasses.',
        'Pack what your baby or pets would need.',
        'Agree on a place for your household to meet.',
        'Choose someone outside the area whom you can all contact.',
        'Find out how to turn off your gas, electricity and water.',
        'Fit a smoke alarm on every floor.',
        'Test your smoke alarms at least once a month.',
        'Plan two ways out of your home.',
      ],
      during: [
        'If you have to leave and it is safe to, add your phone, charger, cash and clothes to the kit.',
        'Take your pets with you if it is safe to.',
      ],
      after: ['Replace anything that you used.'],
    },
  };
}
