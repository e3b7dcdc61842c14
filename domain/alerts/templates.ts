import type { Nation } from '../communities/schema';
import { getNationalNumber, type NationalNumberId } from '../contacts/national-numbers';
import type { AlertSeverity } from './schema';

export const ALERT_TEMPLATE_IDS = ['power', 'flood', 'storm', 'cold', 'water', 'gas', 'fire', 'heat'] as const;
export type AlertTemplateId = (typeof ALERT_TEMPLATE_IDS)[number];

interface AlertTemplate {
  severity: AlertSeverity;
  title: string;
  message: string;
}

/** Starting texts. Each may be sent unedited, so none has a placeholder or states a local fact beyond its title. */
export function getAlertTemplates(nation: Nation): Record<AlertTemplateId, AlertTemplate> {
  const getPhone = (id: NationalNumberId): string | null => getNationalNumber(nation, id).phone;
  const floodLine = getNationalNumber(nation, 'flood');
  return {
    power: {
      severity: 'warning',
      title: 'Power cut in the area',
      message:
        'Turn off cookers and check on your neighbours. Keep well away from fallen or damaged lines. ' +
        'Never use a generator, barbecue or camping stove indoors. ' +
        `Report the cut on ${getPhone('power')}. If anyone is in danger, call 999.`,
    },
    flood: {
      severity: 'urgent',
      title: 'Flood danger in the area',
      message:
        'Move people and pets to safety, and leave if you are told to. Never go into floodwater on foot or by car, ' +
        'or touch electrics while standing in water. If anyone is in danger, call 999. ' +
        `${floodLine.name}: ${floodLine.phone}.`,
    },
    storm: {
      severity: 'warning',
      title: 'Storm and high winds',
      message:
        'Stay indoors during the storm, and drive only if you must. Keep clear of trees, walls and the shore. ' +
        `Never touch a fallen cable: report it on ${getPhone('power')}. If anyone is in danger, call 999.`,
    },
    cold: {
      severity: 'warning',
      title: 'Snow and ice',
      message:
        'Travel only if it is essential. Keep your main room at 18°C or more, and check on older or disabled ' +
        'neighbours. If someone is very cold and is confused, drowsy or slurring, call 999.',
    },
    water: {
      severity: 'warning',
      title: 'Problem with the water supply',
      message:
        'Follow any notice from the water company, and boil water from a tank before you drink it. ' +
        'If you are told not to drink the water, boiling does not make it safe. Check on your neighbours. ' +
        `To report a problem, call ${getPhone('water') ?? 'your water company'}.`,
    },
    gas: {
      severity: 'urgent',
      title: 'Suspected gas leak in the area',
      message:
        'If you smell gas: no flames, no smoking, and do not touch any switch or doorbell. ' +
        `If the smell is indoors, open doors and windows and get out. Call ${getPhone('gas')} from outside. ` +
        'If anyone is in danger, call 999.',
    },
    fire: {
      severity: 'urgent',
      title: 'Wildfire in the area',
      message:
        'Keep well away and do not try to fight it. Leave, or stay in with the windows shut, as the emergency ' +
        'services tell you. If you see fire, get to safety and call 999, even if others may have.',
    },
    heat: {
      severity: 'warning',
      title: 'Very hot weather',
      message:
        'Stay in the shade from 11am to 3pm and drink water often. Check on babies, and on anyone older, ill or ' +
        'alone. Never leave a person or pet in a parked car. ' +
        'If someone is confused, has a fit, or is still unwell after 30 minutes of cooling, call 999.',
    },
  };
}
