import fc from 'fast-check';
import ICAL from 'ical.js';

import { storedText } from '../../helpers/exportContext';
import { buildAppointment } from '../../helpers/recordBuilders';
import { runInTimeZone } from '../../helpers/runInTimeZone';
import { exportCalendar } from './exportCalendar';

function parseEvents(text) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

it('writes one event per appointment, with its id, the job title and the site address', () => {
  const appointments = [buildAppointment(), buildAppointment()];

  const events = parseEvents(exportCalendar({ appointments }));

  expect(events.map(({ uid, summary, location }) => [uid, summary, location])).toEqual(
    appointments.map(({ id }) => [id, 'Crown reduction', '14 Mill Lane, Ludlow']),
  );
});

it.each([
  ['2027-03-27', 'DTSTART:20270327T080000Z\r\nDTEND:20270327T120000Z'],
  ['2027-03-28', 'DTSTART:20270328T070000Z\r\nDTEND:20270328T110000Z'],
])('writes 08:00 to 12:00 in London on %s in UTC', (date, expectedLines) => {
  const start = new Date(`${date}T08:00`).toISOString();
  const end = new Date(`${date}T12:00`).toISOString();

  expect(exportCalendar({ appointments: [buildAppointment({ start, end })] })).toContain(
    expectedLines,
  );
});

it.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
  'writes the same UTC times on a phone in %s',
  (timeZone) => {
    const modulePath = '__tests__/features/exports/exportCalendar.ts';
    // Both instants are 01:30 in Los Angeles, on either side of the end of daylight saving time.
    const appointments = [
      buildAppointment({ start: '2027-11-07T08:30:00.000Z', end: '2027-11-07T09:30:00.000Z' }),
    ];

    const text = runInTimeZone(timeZone, modulePath, 'exportCalendar', { appointments });

    expect(text).toContain('DTSTART:20271107T083000Z\r\nDTEND:20271107T093000Z');
  },
);

it('keeps the UID and raises SEQUENCE in a later export', () => {
  const appointments = [buildAppointment()];

  const [first] = parseEvents(
    exportCalendar({ appointments, currentTime: '2027-01-12T09:00:00.000Z' }),
  );
  const [second] = parseEvents(
    exportCalendar({ appointments, currentTime: '2027-01-12T09:00:01.000Z' }),
  );

  expect(second.uid).toBe(first.uid);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});

it('cancels the events of a cancelled job', () => {
  expect(exportCalendar({ job: { status: 'cancelled' } })).toContain('STATUS:CANCELLED');
});

it('omits LOCATION for a job without an address', () => {
  expect(exportCalendar({ job: { siteAddress: '' } })).not.toContain('LOCATION');
});

it('preserves an address with a comma, a semicolon and a line break', () => {
  const siteAddress = 'Mill House; rear gate\n14 Mill Lane, Ludlow';

  const [event] = parseEvents(exportCalendar({ job: { siteAddress } }));

  expect(event.location).toBe(siteAddress);
});

it('preserves arbitrary text, in lines of at most 75 bytes', () => {
  const property = fc.property(storedText, storedText, (title, siteAddress) => {
    const text = exportCalendar({ job: { title, siteAddress } });

    expect(parseEvents(text).map((event) => [event.summary, event.location])).toEqual([
      [title, siteAddress],
    ]);
    expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
