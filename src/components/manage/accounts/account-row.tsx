import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Pill } from '@/components/ui/pill';
import type { Profile } from '@domain/accounts/schema';

import { ItemRow } from '../list/item-row';

export function AccountRow({ profile, actions }: { profile: Profile; actions: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { account, memberships } = profile;
  const hasRole = account.isOperator || memberships.length > 0;
  return (
    <ItemRow
      title={account.email}
      subtitle={hasRole ? undefined : t('manage.account.noRoles')}
      leading={<IconTile icon={CircleUser} />}
      actions={actions}
    >
      {account.isOperator ? <Pill tone="violet" label={t('manage.roles.operator')} /> : null}
      {memberships.map(({ community, role }) => (
        <Pill
          key={community.id}
          label={t('manage.account.roleIn', { role: t(`manage.roles.${role}`), name: community.name })}
        />
      ))}
    </ItemRow>
  );
}
