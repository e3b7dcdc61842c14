import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContent } from '@/hooks/use-content';
import { useUserPosition } from '@/hooks/use-user-position';
import type { Community } from '@domain/communities/schema';
import { getCommunityCentre } from '@domain/places/geometry';
import { findNearestDefibrillators } from '@domain/places/nearest';
import type { Place } from '@domain/places/schema';

import { OfflineBanner } from '../common/offline-banner';
import { PendingContent } from '../common/pending-content';
import { PhoneLinkedText } from '../common/phone-linked-text';
import { Section } from '../common/section';
import { openPlaceOnMap } from '../places/open-place';
import { PlaceRow } from '../places/place-row';
import { Button } from '../ui/button';
import { RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

function DefibrillatorList({ community, places }: { community: Community; places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const { position, status, requestPosition } = useUserPosition();
  const defibrillators = useMemo(
    () => findNearestDefibrillators(places, position ?? getCommunityCentre(community)),
    [places, position, community]
  );
  if (defibrillators.length === 0) return <Text>{t('emergency.nearest.none')}</Text>;

  return (
    <>
      <Text>
        {position ? t('emergency.nearest.fromYou') : t('emergency.nearest.fromCentre', { name: community.name })}
      </Text>
      <RowGroup>
        {defibrillators.map((nearbyPlace) => (
          <View key={nearbyPlace.place.id}>
            <PlaceRow {...nearbyPlace} onPress={() => openPlaceOnMap(nearbyPlace.place.id)} />
            {nearbyPlace.place.accessNotes ? (
              <PhoneLinkedText className="px-4 pb-3">{nearbyPlace.place.accessNotes}</PhoneLinkedText>
            ) : null}
          </View>
        ))}
      </RowGroup>
      {status === 'denied' || status === 'unavailable' ? (
        <Notice isAlert message={t(`emergency.nearest.${status}`)} />
      ) : null}
      {position ? null : (
        <Button
          icon={LocateFixed}
          variant="secondary"
          label={t('emergency.nearest.locate')}
          isLoading={status === 'locating'}
          onPress={requestPosition}
        />
      )}
    </>
  );
}

export function NearestDefibrillators({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const places = useContent('places');
  return (
    <Section title={t('emergency.nearest.title')}>
      <Notice
        tone="urgent"
        icon={HeartPulse}
        title={t('emergency.nearest.warningTitle')}
        message={t('emergency.nearest.warning')}
      />
      {/* The banner sits here because the rest of the screen is built in, and nothing may come before Call 999. */}
      <OfflineBanner kinds={['places']} className="rounded-xl" />
      {places ? <DefibrillatorList community={community} places={places} /> : <PendingContent rowCount={2} />}
    </Section>
  );
}
