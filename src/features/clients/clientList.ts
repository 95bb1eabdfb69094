import { sortByName } from '../../core/collections';
import { createSearch } from '../../core/text';
import type { Client } from '../../domain/records/client';

export function sortClients(clients: Iterable<Client>): Client[] {
  return sortByName(clients, ({ name }) => name);
}

export const searchClients = createSearch<Client>(({ name, address, phone }) => [
  name,
  address,
  phone,
]);
