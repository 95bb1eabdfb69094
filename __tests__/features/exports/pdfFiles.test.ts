import { randomUUID } from 'node:crypto';

import { buildAssessmentPdf } from '../../../src/features/exports/pdf/assessmentPdf';
import { renderHtml } from '../../../src/features/exports/pdf/html';
import { buildInspectionRecordPdf } from '../../../src/features/exports/pdf/inspectionRecordPdf';
import { buildInvoicePdf } from '../../../src/features/exports/pdf/invoicePdf';
import { buildJobSummaryPdf } from '../../../src/features/exports/pdf/jobSummaryPdf';
import { buildQuotePdf } from '../../../src/features/exports/pdf/quotePdf';
import { buildExportContext } from '../../helpers/exportContext';
import {
  ASSESSMENT_ID,
  buildAcknowledgement,
  buildAssessment,
  buildClient,
  buildGearItem,
  buildHazard,
  buildHazardReport,
  buildInspection,
  buildInvoice,
  buildJob,
  buildSignedAssessment,
  buildTask,
  buildTeam,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';

function extractText({ content }) {
  return content
    .slice(content.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

describe('escaping', () => {
  it('escapes values, keeps nested templates and skips absent values', () => {
    const values = ['<b>"A" & B\n', renderHtml`<i>0</i>`, 0, false, null, undefined];

    expect(renderHtml`<p>${values}</p>`.markup).toBe(
      '<p>&lt;b&gt;&quot;A&quot; &amp; B<br><i>0</i>0</p>',
    );
  });

  const text = 'Oak / ash <b>';
  const invoice = buildInvoice({
    clientName: text,
    notes: text,
    lines: [{ description: text, qty: 1, unitPrice: 1 }],
  });
  const context = buildExportContext({
    team: [buildTeam({ name: text, address: text, paymentDetails: text })],
    client: [buildClient({ name: text })],
    job: [buildJob({ title: text, description: text, siteAddress: text, quotedAmount: 1 })],
    task: [buildTask({ title: text })],
    assessment: [buildSignedAssessment({ emergencyPlan: text })],
    hazard: [buildHazard({ description: text, controls: text })],
    briefingAcknowledgement: [buildAcknowledgement({ name: text })],
    gearItem: [buildGearItem({ name: text, serial: text })],
    gearInspection: [buildInspection({ result: 'fail', notes: text })],
    invoice: [invoice],
  });

  it.each([
    ['job summary', () => buildJobSummaryPdf(context, JOB_ID)],
    ['quote', () => buildQuotePdf(context, JOB_ID)],
    ['risk assessment', () => buildAssessmentPdf(context, ASSESSMENT_ID)],
    ['invoice', () => buildInvoicePdf(context, invoice.id)],
    ['inspection record', () => buildInspectionRecordPdf(context, [GEAR_ID], text)],
  ])('prints markup literally in the %s', (_, buildFile) => {
    const { content } = buildFile();

    expect(content).toContain('Oak / ash &lt;b&gt;');
    expect(content).not.toContain('<b>');
  });

  it('escapes the title in the CSS of the page footer', () => {
    const { content } = buildInspectionRecordPdf(context, [GEAR_ID], 'Kit"</style>🌳');

    expect(content).toMatch(/@bottom-left { content: "[^"]*Kit\\22 \\3c \\2f style\\3e \\1f333 "/);
  });
});

describe('job summary and quote', () => {
  const pricedRecords = {
    job: [buildJob({ quotedAmount: 860 })],
    client: [buildClient({ notes: 'Pays late' })],
  };
  const ownerContext = buildExportContext(pricedRecords);
  const memberContext = buildExportContext(pricedRecords, { canSeePrices: false });

  it('prints the tree protection', () => {
    const treeProtection = {
      type: 'preservation_order',
      consentState: 'granted',
      reference: 'TPO/27/014',
      validUntil: '2028-12-01',
    };
    const context = buildExportContext({ job: [buildJob({ treeProtection })] });

    expect(extractText(buildJobSummaryPdf(context, JOB_ID))).toContain(
      'Preservation order Consent Granted Reference TPO/27/014 Valid Until 1 Dec 2028',
    );
  });

  it.each([
    ['2027-01-11', 'Consent Granted · Expired Valid'],
    ['2027-01-12', 'Consent Granted Valid'],
  ])('prints a consent valid until %s as "%s" on 2027-01-12', (validUntil, expectedText) => {
    const treeProtection = { type: 'preservation_order', consentState: 'granted', validUntil };
    const context = buildExportContext({ job: [buildJob({ treeProtection })] });

    expect(extractText(buildJobSummaryPdf(context, JOB_ID))).toContain(expectedText);
  });

  it('prints the price only for the owner', () => {
    expect(extractText(buildJobSummaryPdf(ownerContext, JOB_ID))).toContain('£860.00');
    expect(extractText(buildJobSummaryPdf(memberContext, JOB_ID))).not.toContain('860');
  });

  it('omits the private notes on the client', () => {
    expect(buildJobSummaryPdf(ownerContext, JOB_ID).content).not.toContain('Pays late');
  });

  it('adds tax to the quoted amount', () => {
    expect(extractText(buildQuotePdf(ownerContext, JOB_ID))).toContain(
      'Subtotal £860.00 Tax at 20% £172.00 Total £1,032.00',
    );
  });

  it('throws when a member builds a quote', () => {
    expect(() => buildQuotePdf(memberContext, JOB_ID)).toThrow('quotedAmount');
  });
});

describe('invoice', () => {
  function printInvoice(fields, teamFields = {}) {
    const invoice = buildInvoice(fields);
    return extractText(
      buildInvoicePdf(
        buildExportContext({ invoice: [invoice], team: [buildTeam(teamFields)] }),
        invoice.id,
      ),
    );
  }

  it('has its title and number, and says that it is not a tax invoice', () => {
    expect(printInvoice()).toMatch(/Pro-forma invoice PF-0001 .* not a tax invoice/);
  });

  it('says "Number pending" before it has synced', () => {
    expect(printInvoice({ number: null, jobId: null })).toContain('Number pending');
  });

  it('prints unrounded line amounts that add up to the subtotal', () => {
    const line = { description: 'Chipping', qty: 1.5, unitPrice: 33.33 };

    expect(printInvoice({ lines: [line, line] })).toContain(
      '£49.995 Chipping 1.5 £33.33 £49.995 Subtotal £99.99',
    );
  });

  it('keeps its currency after the team changes currency', () => {
    expect(printInvoice({ currency: 'GBP' }, { currency: 'EUR' })).toContain('Total £360.00');
  });

  it('prints the business details', () => {
    const teamFields = {
      address: '2 Quarry Yard',
      taxNumber: 'GB 123',
      paymentDetails: 'Sort code 00-00-00',
    };

    expect(printInvoice({}, teamFields)).toMatch(
      /Oak Crew 2 Quarry Yard Tax number GB 123 .* How to pay Sort code 00-00-00/,
    );
  });
});

describe('risk assessment', () => {
  function buildFile(recordsByEntity) {
    return buildAssessmentPdf(
      buildExportContext({ assessment: [buildSignedAssessment()], ...recordsByEntity }),
      ASSESSMENT_ID,
    );
  }

  it.each([
    [
      'the default emergency number',
      { team: [buildTeam({ emergencyNumber: null })] },
      'Emergency number 999',
    ],
    ['the signer', {}, 'Signed off by Sam Birch 1 Jan 2027, 09:00'],
    [
      'a draft warning',
      { assessment: [buildAssessment()] },
      'Draft. This assessment has not been signed off.',
    ],
    [
      'the revision that replaced it',
      { assessment: [buildSignedAssessment(), buildSignedAssessment({ revision: 2 })] },
      'now works to revision 2',
    ],
    [
      'scores and controls',
      {
        hazard: [
          buildHazard({
            likelihood: 4,
            severity: 4,
            controls: 'Cones\nBanksman',
            residualLikelihood: 1,
            residualSeverity: 4,
          }),
        ],
      },
      '16 High 4 × 4 Cones Banksman 4 Low 1 × 4',
    ],
    [
      'open reports',
      { hazardReport: [buildHazardReport({ description: 'Wasp nest' })] },
      /1 open hazard report\..* Wasp nest/,
    ],
    [
      'groups marked clear',
      { assessment: [buildSignedAssessment({ hazardFreeCategories: ['wildlife'] })] },
      'no hazards found Wildlife Nothing recorded',
    ],
    [
      'acknowledgements',
      { briefingAcknowledgement: [buildAcknowledgement({ name: 'Tom Reed' })] },
      'own phone Tom Reed 1 Jan 2027, 09:00',
    ],
  ])('prints %s', (_, recordsByEntity, expectedText) => {
    expect(extractText(buildFile(recordsByEntity))).toMatch(expectedText);
  });

  it('draws a finger signature', () => {
    const acknowledgement = buildAcknowledgement({
      memberId: null,
      signaturePath: 'M10 20 L30 40',
    });

    expect(buildFile({ briefingAcknowledgement: [acknowledgement] }).content).toContain(
      '<path d="M10 20 L30 40"',
    );
  });

  it('omits the acknowledgements of another revision', () => {
    const acknowledgement = buildAcknowledgement({
      assessmentId: `${JOB_ID}-r2`,
      name: 'Tom Reed',
    });

    expect(buildFile({ briefingAcknowledgement: [acknowledgement] }).content).not.toContain(
      'Tom Reed',
    );
  });
});

describe('inspection record', () => {
  const harness = buildGearItem({ id: randomUUID(), name: 'Lead harness', category: 'harness' });
  const context = buildExportContext({
    gearItem: [buildGearItem({ serial: 'R-0412', workingLoadLimit: '140 kg' }), harness],
    gearInspection: [
      buildInspection({ date: '2026-07-01', notes: 'As new' }),
      buildInspection({ date: '2027-01-01', inspectorId: null, inspectorName: 'Jo Hale' }),
      buildInspection({ date: '2027-01-05', kind: 'pre_use', result: 'fail', notes: 'Cut sheath' }),
    ],
  });

  it.each([
    'Items 2 OK 0 Due soon 0 Overdue 1 Quarantined 1',
    'Serial R-0412 Working load limit 140 kg',
    '1 Jan 2027 Pass Jo Hale · Outside examiner Previous 1 Jul 2026',
    'Before any use Quarantined',
    'Every 180 days Overdue',
    'Pre-use check: Cut sheath',
    'Lead harness No serial None recorded',
  ])('prints "%s" for a register', (expectedText) => {
    expect(
      extractText(buildInspectionRecordPdf(context, [GEAR_ID, harness.id], 'Gear register')),
    ).toContain(expectedText);
  });

  it('prints the whole history of a single item', () => {
    expect(extractText(buildInspectionRecordPdf(context, [GEAR_ID], 'Rope'))).toContain(
      '1 Jul 2026 Pass Sam Birch As new',
    );
  });
});
