import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState, NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListRow } from '../../components/ListRow';
import { GroupedList } from '../../components/screen/GroupedList';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { joinDetails } from '../../core/text';
import type { Client } from '../../domain/records/client';
import { useIsOwner, useTable } from '../../sync/workspaceHooks';
import { searchClients, sortClients } from './clientList';

function ClientRow({ client }: { client: Client }): ReactNode {
  return (
    <ListRow
      title={client.name}
      subtitle={joinDetails(client.address ?? client.phone ?? client.email)}
      leading={<Avatar name={client.name} size={42} isDecorative />}
      onPress={() => router.navigate(`/clients/${client.id}`)}
    />
  );
}

/** A hook of its own, so that a keystroke does not sort again. */
function useSortedClients(): Client[] {
  return sortClients(useTable('client').values());
}

export function ClientListScreen(): ReactNode {
  const isOwner = useIsOwner();
  const clients = useSortedClients();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');

  const items = searchClients(clients, query);
  const hasClients = clients.length > 0;

  const footer = isOwner && (
    <Button label="Add client" glyph={Plus} onPress={() => router.navigate('/client-edit')} />
  );
  const emptyState = hasClients ? (
    <NoSearchResults query={query} />
  ) : (
    <EmptyState
      title="No clients yet"
      message="Keep each client’s number, address and past jobs in one place."
    />
  );

  return (
    <Screen title="Clients" isScrollable={false} footer={footer}>
      <GroupedList
        toolbar={
          hasClients && <SearchField label="Search clients" query={query} onChange={setQuery} />
        }
        groups={[{ items }]}
        filterKey={query}
        getKey={(client) => client.id}
        renderItem={(client) => <ClientRow client={client} />}
        emptyState={emptyState}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
