import { parseISO } from 'date-fns/parseISO';

import { groupBy, sortByName } from '../../core/collections';
import { toLocalDate, type IsoDate } from '../../domain/dates';
import type { GearInspection, GearItem, GearService } from '../../domain/records/gear';
import { listWhere } from '../../domain/recordSet';
import { calculateNextDueDate, calculateNextServiceDate } from '../../domain/rules/gearStatus';
import type { Reminder, ReminderCandidate, ReminderContext } from './reminder';

const NOTICE_LOCAL_TIME = '07:00';
const MAX_NAMED_ITEM_COUNT = 3;

interface GearDueDate {
  gearItem: GearItem;
  date: IsoDate;
  reason: string;
}

/** Nothing falls due after the item's retire-by date. */
function listDueDates(
  gearItem: GearItem,
  inspections: readonly GearInspection[] = [],
  services: readonly GearService[] = [],
): GearDueDate[] {
  const { retireByDate } = gearItem;
  return [
    { reason: 'Retirement', date: retireByDate },
    { reason: 'Inspection', date: calculateNextDueDate(gearItem, inspections) },
    { reason: 'Service', date: calculateNextServiceDate(gearItem, services) },
  ].flatMap(({ reason, date }) =>
    date !== null && date <= (retireByDate ?? date) ? { gearItem, date, reason } : [],
  );
}

function describeDueGear(dueDates: GearDueDate[]): Omit<Reminder, 'id' | 'triggerAt'> {
  const gearItems = new Set(dueDates.map(({ gearItem }) => gearItem));
  const names = sortByName(gearItems, ({ name }) => name).map(({ name }) => name);
  const unnamedCount = names.length - MAX_NAMED_ITEM_COUNT;
  const namesText = names.slice(0, MAX_NAMED_ITEM_COUNT).join(', ');
  const body = unnamedCount > 0 ? `${namesText} and ${unnamedCount} more` : namesText;

  const [firstDueDate] = dueDates;
  if (firstDueDate !== undefined && gearItems.size === 1) {
    const target = { screen: 'gearItem', id: firstDueDate.gearItem.id } as const;
    return { title: `${firstDueDate.reason} due today`, body, target };
  }
  const title = `${gearItems.size} gear items due today`;
  return { title, body, target: { screen: 'gearList' } };
}

/** Returns one morning notice per due date. A member's omits gear that is issued to others. */
export function listGearReminders({
  records,
  member,
  currentTime,
}: ReminderContext): ReminderCandidate[] {
  const currentDate = toLocalDate(currentTime);
  const inspectionsByGearId = groupBy(records.gearInspection.values(), ({ gearId }) => gearId);
  const servicesByGearId = groupBy(records.gearService.values(), ({ gearId }) => gearId);
  const dueDates = listWhere(records.gearItem, 'retiredAt', null)
    .filter(({ issuedToId }) => member.role === 'owner' || [null, member.id].includes(issuedToId))
    .flatMap((item) =>
      listDueDates(item, inspectionsByGearId.get(item.id), servicesByGearId.get(item.id)),
    )
    .filter(({ date }) => date >= currentDate);

  const dueDatesByDate = groupBy(dueDates, ({ date }) => date);
  return Array.from(dueDatesByDate, ([date, sameDayDueDates]) => {
    const triggerAt = parseISO(`${date}T${NOTICE_LOCAL_TIME}`).toISOString();
    return {
      triggerAt,
      createReminder: () => ({
        id: `gear-${date}`,
        triggerAt,
        ...describeDueGear(sameDayDueDates),
      }),
    };
  });
}
