import { Redirect } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useContent, useRefresh } from '@/hooks/use-content';
import { useCurrentFollow } from '@/stores/follows/store';
import type { Nation } from '@domain/communities/schema';
import { groupContacts } from '@domain/contacts/directory';
import { getNationalNumbers } from '@domain/contacts/national-numbers';

import { EmptyState } from '../common/empty-state';
import { ItemList } from '../common/list-screen';
import { PendingContent } from '../common/pending-content';
import { RefreshButton } from '../common/refresh-button';
import { ScreenFrame } from '../common/screen-frame';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ChipGroup } from '../ui/chip-group';
import { Notice } from '../ui/notice';
import { SearchField } from '../ui/search-field';
import { StatusText } from '../ui/status-text';
import { Heading } from '../ui/text';
import { ContactCard } from './contact-card';
import { buildLocalRows, buildNationalRows, type ContactRow, estimateRowHeight } from './contact-rows';
import { NationalNumberRow } from './national-numbers';

const CONTENT_KINDS = ['contacts'] as const;
const SCOPES = ['all', 'national'] as const;

function renderRow(row: ContactRow): ReactElement {
  if (row.type === 'heading') return <Heading className="pt-3">{row.title}</Heading>;
  if (row.type === 'contact') return <ContactCard contact={row.contact} />;
  return (
    <Card className="p-0">
      <NationalNumberRow {...row.number} />
    </Card>
  );
}

function ContactDirectory({ nation }: { nation: Nation }): ReactElement {
  const { t } = useTranslation();
  const refreshContent = useRefresh();
  const contacts = useContent('contacts');
  const { width: windowWidth } = useWindowDimensions();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  const groups = useMemo(() => groupContacts(contacts ?? []), [contacts]);
  const nationalNumbers = useMemo(() => getNationalNumbers(nation), [nation]);
  const rows = useMemo(() => {
    // A search hides the scope chips and covers everything.
    const localRows = query || scope === 'all' ? groups.flatMap((group) => buildLocalRows(group, query)) : [];
    return [...localRows, ...buildNationalRows(t('contacts.scope.national'), nationalNumbers, query)];
  }, [groups, nationalNumbers, query, scope, t]);

  function renderListSummary(): ReactElement {
    if (!contacts) return <PendingContent rowCount={2} />;
    if (query) {
      return (
        <StatusText variant="secondary">
          {t('contacts.matchCount', { count: rows.filter((row) => row.type !== 'heading').length })}
        </StatusText>
      );
    }
    if (contacts.length === 0) {
      return <Notice icon={BookUser} title={t('contacts.empty.title')} message={t('contacts.empty.message')} />;
    }
    const options = SCOPES.map((value) => ({ value, label: t(`contacts.scope.${value}`) }));
    return <ChipGroup label={t('contacts.scope.label')} options={options} value={scope} onChange={setScope} />;
  }

  return (
    <ItemList
      contentKinds={CONTENT_KINDS}
      onRefresh={refreshContent}
      filterKey={`${scope}/${query}`}
      estimateRowHeight={(row) => estimateRowHeight(row, windowWidth)}
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      listHeader={
        <>
          <SearchField label={t('contacts.search')} value={searchText} onChangeText={setSearchText} />
          {renderListSummary()}
        </>
      }
      placeholder={
        <EmptyState icon={SearchX} title={t('contacts.noMatches.title')} message={t('contacts.noMatches.message')}>
          <Button label={t('contacts.noMatches.action')} onPress={() => setSearchText('')} />
        </EmptyState>
      }
    />
  );
}

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const follow = useCurrentFollow();
  if (!follow) return <Redirect href="/" />;

  return (
    <ScreenFrame title={t('contacts.title')} backHref="/" showsCommunity actions={<RefreshButton />}>
      <ContactDirectory key={follow.communityId} nation={follow.community.nation} />
    </ScreenFrame>
  );
}
