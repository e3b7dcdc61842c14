import type { Nation } from '../../communities/schema';
import { getCallTarget, type TopicTemplate } from './topic-template';

export function buildStormsTopic(nation: Nation): TopicTemplate {
  const emergencyNumber = getCallTarget(nation, 'emergency');

  return {
    kind: 'severe_weather',
    icon: 'storm',
    title: 'Storms and high winds',
    sections: {
      danger: [
        `Never touch a fallen or hanging cable. Stay far away and call ${getCallTarget(nation, 'power')}, or ${emergencyNumber} if anyone is at risk.`,
        `Do not go near the shore, a pier or a cliff. If someone is swept away, call ${emergencyNumber} for the Coastguard.`,
      ],
      before: [
        'Check the weather warnings.',
        'Tie down anything loose outside, such as bins and garden chairs.',
        'Fasten your doors and windows.',
        'Move your car to where no tree or wall can fall on it.',
      ],
      during: [
        'Stay indoors.',
        'Leave repairs until the storm has passed.',
        'If you have to go out, keep clear of trees and buildings.',
        'Drive only if you must, and go slowly.',
      ],
      after: [
        'Take care near walls and trees. The wind may have weakened them.',
        'Check on neighbours who may need help.',
      ],
    },
  };
}
