import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import type { Tone } from '@domain/common/palette';
import type { Nation } from '@domain/communities/schema';
import { getNationalNumbers, type NationalNumber, type NationalNumberId } from '@domain/contacts/national-numbers';

import { Box } from '../ui/box';
import { RowContent, RowGroup } from '../ui/list-row';
import { CallButton } from './call-button';

const APPEARANCES: Record<NationalNumberId, { icon: LucideIcon; tone: Tone }> = {
  emergency: { icon: Siren, tone: 'urgent' },
  power: { icon: ZapOff, tone: 'warning' },
  gas: { icon: Flame, tone: 'warning' },
  medical: { icon: Stethoscope, tone: 'good' },
  flood: { icon: CloudRain, tone: 'info' },
  water: { icon: Droplet, tone: 'info' },
  police: { icon: Shield, tone: 'neutral' },
  samaritans: { icon: HeartHandshake, tone: 'violet' },
};

export function NationalNumberRow({ id, name, phone, description }: NationalNumber): ReactElement {
  return (
    <Box className="flex-row flex-wrap items-center justify-end gap-3 p-4">
      <Box className="shrink grow basis-[13rem] flex-row items-center gap-3">
        <RowContent label={name} description={description} {...APPEARANCES[id]} />
      </Box>
      {phone ? <CallButton name={name} phone={phone} variant={id === 'emergency' ? 'danger' : 'tinted'} /> : null}
    </Box>
  );
}

export function NationalNumbers({ nation }: { nation: Nation }): ReactElement {
  return (
    <RowGroup>
      {getNationalNumbers(nation).map((number) => (
        <NationalNumberRow key={number.id} {...number} />
      ))}
    </RowGroup>
  );
}
