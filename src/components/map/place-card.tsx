import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { useInitialFocus } from '@/hooks/use-initial-focus';
import { KEYBOARD_SCROLL_PROPS } from '@/lib/scroll-props';
import { buildDirectionsUrl } from '@/services/directions';
import { openLink } from '@/stores/device-actions';
import type { Coordinates } from '@domain/places/geometry';
import { toNearbyPlace } from '@domain/places/nearest';
import type { Place } from '@domain/places/schema';

import { PhoneLinkedText } from '../common/phone-linked-text';
import { PLACE_CATEGORY_APPEARANCE } from '../places/place-appearance';
import { PlaceStatusSummary } from '../places/place-status';
import { formatDistanceAndDirection } from '../places/place-text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Pill } from '../ui/pill';
import { Heading, Text } from '../ui/text';

function Detail({ icon, label, text }: { icon: LucideIcon; label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <Icon as={icon} size={16} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
      <PhoneLinkedText>{text}</PhoneLinkedText>
    </View>
  );
}

interface PlaceCardProps {
  place: Place;
  centre: Coordinates;
  position: Coordinates | null;
  onClose: () => void;
}

export function PlaceCard({ place, centre, position, onClose }: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const distance = formatDistanceAndDirection(toNearbyPlace(place, position ?? centre));
  const label = t('map.card.label', { name: place.name });
  const cardRef = useRef<View>(null);
  useInitialFocus(cardRef, true);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View ref={cardRef} role="region" aria-label={label} className="max-h-[58%] border-t border-outline bg-card">
      <ScrollView contentContainerClassName="gap-3 p-4" {...KEYBOARD_SCROLL_PROPS}>
        <View className="gap-1.5">
          <Heading className="pr-10">{place.name}</Heading>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Pill label={t(`labels.placeCategory.${place.category}`)} {...PLACE_CATEGORY_APPEARANCE[place.category]} />
            <Text variant="secondary" className="shrink">
              {t(position ? 'map.distance.fromUser' : 'map.distance.fromCentre', { distance })}
            </Text>
          </View>
          <IconButton
            icon={X}
            color="meta"
            label={t('common.close')}
            onPress={onClose}
            className="absolute -right-2.5 -top-2.5"
          />
        </View>
        <PlaceStatusSummary place={place} />
        <Detail icon={DoorOpen} label={t('map.card.accessNotes')} text={place.accessNotes} />
        <Detail icon={Clock} label={t('map.card.openingHours')} text={place.openingHours} />
      </ScrollView>
      <View className="border-t border-divider px-4 py-2">
        <Button
          icon={Navigation}
          label={t('map.card.directions')}
          onPress={() => openLink(buildDirectionsUrl(place))}
        />
      </View>
    </View>
  );
}
