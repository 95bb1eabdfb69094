import type { Page } from '@playwright/test';

import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

const REGISTER_TEXT = `Climbing kit register
Item,Type,S/N,Make,Bought,Last inspected,Status,Price
Blue Moon 11.7 mm 45 m,Ropes,YB-7731,Yale,23/07/2023,14/11/2024,In use,189
"Sequoia SRT harness, size 2, with the replacement rope bridge and shoulder straps",Harness,0048213377120045519,Petzl,14/03/2023,14/11/2024,Quarantined,410
Ultra O locksafe,Karabiner,,DMM,02/05/2024,,,24
Old lowering line,Rope,LL-02,Marlow,09/01/2018,,Retired,120
Vertex helmet,Helmet,V-118,Petzl,spring 2022,,,75
Tracked chipper,Chipper,TW-230,Timberwolf,30/11/2021,,,9000
Impact block,Pulley,4.82134E+16,DMM,30/11/2021,,,210`;

const LOLER_TEXT = `ID,Description,Date of last exam,Interval,Next due,Pass/Fail
R1,Blue Moon climbing rope 45 m,14/11/2024,6,14/05/2025,Pass
K7,Ultra O karabiner,14/11/2024,6,,Fail
B2,Impact block,14/11/2024,12,14/11/2025,Pass`;

async function chooseFile(page: Page, content: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Choose a CSV file'),
  ]);
  await fileChooser.setFiles({
    name: 'Kit register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** Chooses a file with `content`, then taps each of `labels` in turn. */
function createFileScenario(name: string, content: string, ...labels: RegExp[]): Scenario {
  return {
    name,
    account: 'owner',
    path: '/gear-import',
    async prepare(page) {
      await chooseFile(page, content);
      for (const label of labels) await page.getByText(label).last().click();
    },
  };
}

export const scenarios: Scenario[] = [
  { name: 'gear-import-start', account: 'owner', path: '/gear-import', isOffline: true },
  createFileScenario('gear-import-workbook', 'PK\x03\x04\0'),
  createFileScenario('gear-import-preview', REGISTER_TEXT),
  createFileScenario('gear-import-problems', REGISTER_TEXT, /^Problems/),
  createFileScenario('gear-import-columns', REGISTER_TEXT, /columns matched/),
  createFileScenario('gear-import-date-order', 'Name,Category,Bought\nRed line,Rope,01/02/2024'),
  createFileScenario('gear-import-interval-unit', LOLER_TEXT),
  createFileScenario('gear-import-loler', LOLER_TEXT, /^Months$/),
  {
    name: 'gear-import-duplicates',
    account: 'owner',
    path: '/gear-import',
    async prepare(page) {
      const text = 'Name,Category,Serial\nRed line,Rope,RL-1';
      await chooseFile(page, text);
      await pressButtons(page, 'Add 1 item');
      await page.getByText('1 item added').waitFor();
      await page.goto(new URL('/gear-import', page.url()).href);
      await chooseFile(page, text);
    },
  },
];
