import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildGasTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');
  const gasNumber = getCallTarget(nation, 'gas');

  return {
    kind: 'other',
    icon: 'gas',
    title: 'Gas and carbon monoxide',
    sections: {
      danger: [
        `If you smell gas, get out and call ${gasNumber} from outside. No flames or smoking. Do not touch switches or doorbells.`,
        `Call ${emergencyNumber} if anyone is struggling to breathe, is confused or has collapsed. Stay out of the fumes yourself.`,
        'Never use a generator, barbecue or camping stove indoors, or run an engine in a garage.',
      ],
      before: [
        'Find out how to turn the gas off at your meter.',
        'Fit a carbon monoxide alarm that sounds in every room where fuel is burned. It will not detect a gas leak.',
        'Test your carbon monoxide alarms.',
        'Have boilers, fires and stoves serviced, and chimneys checked, every year.',
        'Learn the signs of carbon monoxide, which you cannot see or smell: headache, dizziness, sickness, weakness, confusion, chest pain or breathlessness. They may ease when you are away from home.',
      ],
      during: [
        'For a gas leak, open the windows and doors.',
        'Turn the gas off at the meter, unless it is in a cellar or basement.',
        `Go outside straight away to call ${gasNumber}. Do not use a phone indoors.`,
        'For a leak from a gas tank or bottle (LPG), close the valves if it is safe to.',
        'Report an LPG leak to your supplier.',
        `If there is a fire near LPG, call ${emergencyNumber} from well back and tell them about the gas.`,
        'For carbon monoxide, turn off appliances and open windows if you can.',
        'Get everyone outside, and stay out until you are told it is safe.',
        `If anyone may have breathed in carbon monoxide, call ${getCallTarget(nation, 'medical')}.`,
        `If the fumes may be from a gas appliance, also call ${gasNumber}.`,
      ],
      after: [
        'Leave the appliance off until a registered engineer has checked it. For gas, they must be Gas Safe registered.',
      ],
    },
  };
}
