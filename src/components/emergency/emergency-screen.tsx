import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentFollow } from '@/stores/follows/store';
import { DEFAULT_NATION, type Nation, NATIONS } from '@domain/communities/schema';

import { Screen } from '../common/screen';
import { Section } from '../common/section';
import { NationalNumbers } from '../contacts/national-numbers';
import { ChipGroup } from '../ui/chip-group';
import { Notice } from '../ui/notice';
import { CprGuide } from './cpr-guide';
import { EmergencyCallCard } from './emergency-call-card';
import { NearestDefibrillators } from './nearest-defibrillators';

const SECTION_FILTERS = ['all', 'cpr', 'numbers', 'defibrillators'] as const;
type SectionFilter = (typeof SECTION_FILTERS)[number];

function NumbersSection({ communityNation }: { communityNation?: Nation }): ReactElement {
  const { t } = useTranslation();
  const [selectedNation, setSelectedNation] = useState(DEFAULT_NATION);
  return (
    <Section title={t('emergency.numbers.title')}>
      {communityNation ? null : (
        <ChipGroup
          layout="wrap"
          label={t('emergency.numbers.nation')}
          options={NATIONS.map((nation) => ({ value: nation, label: t(`labels.nation.${nation}`) }))}
          value={selectedNation}
          onChange={setSelectedNation}
        />
      )}
      <NationalNumbers nation={communityNation ?? selectedNation} />
      <Notice
        icon={MessageSquareText}
        title={t('emergency.numbers.noVoiceTitle')}
        message={t('emergency.numbers.noVoice')}
      />
    </Section>
  );
}

/** Part of the entry bundle, so it opens without a download. It needs no connection and no followed community. */
export function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const community = useCurrentFollow()?.community;
  const [filter, setFilter] = useState<SectionFilter>('all');
  const filters = SECTION_FILTERS.filter((value) => value !== 'defibrillators' || community);
  const isVisible = (section: SectionFilter): boolean => filter === 'all' || filter === section;

  return (
    <Screen title={t('emergency.title')} backHref="/">
      <View className="gap-4">
        <EmergencyCallCard />
        <ChipGroup
          label={t('emergency.filter.label')}
          options={filters.map((value) => ({ value, label: t(`emergency.filter.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {isVisible('cpr') ? <CprGuide /> : null}
      {isVisible('numbers') ? <NumbersSection communityNation={community?.nation} /> : null}
      {community && isVisible('defibrillators') ? <NearestDefibrillators community={community} /> : null}
    </Screen>
  );
}
