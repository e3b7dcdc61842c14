import type { Nation } from '../communities/schema';
import type { GuidanceTopic } from './schema';
import { buildColdTopic } from './starter/cold';
import { buildEmergencyKitTopic } from './starter/emergency-kit';
import { buildFloodingTopic } from './starter/flooding';
import { buildGasTopic } from './starter/gas';
import { buildHeatTopic } from './starter/heat';
import { buildPowerCutTopic } from './starter/power-cut';
import { buildStormsTopic } from './starter/storms';
import { buildWaterLossTopic } from './starter/water-loss';
import { buildWildfireTopic } from './starter/wildfire';
import { serializeGuidanceStep, STEP_SECTIONS } from './steps';

type StarterTopic = Pick<GuidanceTopic, 'kind' | 'icon' | 'title' | 'steps'>;

// In display order.
const TOPIC_BUILDERS = [
  buildPowerCutTopic,
  buildFloodingTopic,
  buildStormsTopic,
  buildColdTopic,
  buildHeatTopic,
  buildWaterLossTopic,
  buildGasTopic,
  buildWildfireTopic,
  buildEmergencyKitTopic,
];

/** The editable topics that a new community in `nation` starts with. docs/guidance.md lists the sources. */
export function getStarterGuidance(nation: Nation): StarterTopic[] {
  return TOPIC_BUILDERS.map((buildTopic) => {
    const { sections, ...topic } = buildTopic(nation);
    const steps = STEP_SECTIONS.flatMap((section) =>
      (sections[section] ?? []).map((text) => serializeGuidanceStep({ section, text }))
    );
    return { ...topic, steps };
  });
}
