import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState, NoSearchResults } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { GroupedList } from '../../components/screen/GroupedList';
import { OwnerOnly } from '../../components/screen/OwnerOnly';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefreshControl } from '../../components/screen/useSyncRefreshControl';
import { useFormatter } from '../../components/useFormatter';
import type { Invoice } from '../../domain/records/invoice';
import { useTable } from '../../sync/workspaceHooks';
import { groupInvoicesByMonth, searchInvoices, sortInvoices } from './invoiceList';
import { InvoiceRow } from './InvoiceRow';

function SearchableInvoiceList({ invoices }: { invoices: readonly Invoice[] }): ReactNode {
  const { formatMonth } = useFormatter();
  const refreshControl = useSyncRefreshControl();
  const [query, setQuery] = useState('');
  const hasInvoices = invoices.length > 0;
  const groups = Array.from(
    groupInvoicesByMonth(searchInvoices(invoices, query)),
    ([month, items]) => ({ title: formatMonth(month), items }),
  );

  return (
    <GroupedList
      toolbar={
        hasInvoices && (
          <SearchField label="Search client or number" query={query} onChange={setQuery} />
        )
      }
      groups={groups}
      filterKey={query}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} hasClientName />}
      refreshControl={refreshControl}
      emptyState={
        hasInvoices ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            title="No invoices yet"
            message="Make a pro-forma invoice here or from a job, then share it as a PDF."
          />
        )
      }
    />
  );
}

export function InvoiceListScreen(): ReactNode {
  const invoiceTable = useTable('invoice');
  const footer = (
    <Button label="Create invoice" glyph={Plus} onPress={() => router.navigate('/invoice-edit')} />
  );
  return (
    <OwnerOnly>
      <Screen title="Invoices" isScrollable={false} footer={footer}>
        <SearchableInvoiceList invoices={sortInvoices(invoiceTable.values())} />
      </Screen>
    </OwnerOnly>
  );
}
