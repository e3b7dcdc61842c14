import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildPowerCutTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');
  const powerNumber = getCallTarget(nation, 'power');
  const registerStep =
    nation === 'northern_ireland'
      ? 'If you rely on medical equipment, ask NIE Networks about its Medical Customer Care Register.'
      : 'If you are of pension age, disabled, have a long-term illness or need help to communicate, ask your energy supplier to add you to the free Priority Services Register.';

  return {
    kind: 'power_cut',
    icon: 'power',
    title: 'Power cut',
    sections: {
      danger: [
        `Stay far away from fallen or damaged power lines. Call ${powerNumber}, or ${emergencyNumber} if anyone is at risk.`,
        'Never use a generator, barbecue or camping stove indoors. They give off carbon monoxide.',
        `If a life is in danger, call ${emergencyNumber}. If your landline does not work, try a mobile.`,
      ],
      before: [
        'Keep a torch, a radio and spare batteries where you can find them in the dark.',
        'Keep a power bank charged for your phone.',
        'Write your important phone numbers on paper.',
        registerStep,
        'If you use medical equipment, agree a plan with your doctor or nurse. Being on a register does not guarantee power.',
        'Keep a backup battery for any medical equipment.',
        'Plan for having no phone. Digital landlines and mobile masts can both fail in a power cut.',
        'Tell your phone company if you depend on your landline or have a care alarm. Their backup battery may last only about an hour.',
      ],
      during: [
        'Look to see whether your neighbours have power.',
        'Check the trip switch in your fuse box.',
        `Call ${powerNumber} to report the power cut.`,
        'Turn off the cooker and anything else that is unsafe to leave on.',
        'Leave one light switched on, so you know when the power is back.',
        'Use a torch. It is safer than candles.',
        'Put on extra layers and blankets.',
        'Shut the doors inside your home to keep the warmth in.',
        'Keep the fridge and freezer shut. A fridge stays cold for about 4 hours, a full freezer for 48 and a half-full one for 24.',
        'Check that your neighbours are all right.',
      ],
      after: ['Throw away meat, fish, dairy, egg or rice dishes that have been warmer than 8°C for more than 4 hours.'],
    },
  };
}
