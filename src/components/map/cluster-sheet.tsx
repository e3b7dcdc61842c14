import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cluster } from '@domain/map/clusters';

import { PlaceStatusRow } from '../places/place-status-row';
import { Button } from '../ui/button';
import { RowGroup } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

const PAGE_SIZE = 30;

interface ClusterSheetProps {
  cluster: Cluster;
  onSelect: (placeId: string) => void;
  onClose: () => void;
}

/** Lists places that are too close together for any zoom to separate. */
export function ClusterSheet({ cluster: { pins }, onSelect, onClose }: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function handlePress(placeId: string): void {
    onClose();
    onSelect(placeId);
  }

  return (
    <Sheet isOpen title={t('map.clusterTitle', { total: pins.length })} onClose={onClose}>
      <RowGroup>
        {pins.slice(0, rowCount).map(({ place }) => (
          <PlaceStatusRow
            key={place.id}
            place={place}
            description={t(`labels.placeCategory.${place.category}`)}
            onPress={handlePress}
          />
        ))}
      </RowGroup>
      {pins.length > rowCount ? (
        <Button variant="secondary" label={t('map.showMore')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      ) : null}
    </Sheet>
  );
}
