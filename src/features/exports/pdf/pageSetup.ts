import type { PdfRequest } from '../../../services/deviceServices';

type PageSetup = Pick<PdfRequest, 'pageWidthPt' | 'pageHeightPt' | 'marginPt'>;

const A4_SETUP: PageSetup = { pageWidthPt: 595, pageHeightPt: 842, marginPt: 42 };
const LETTER_SETUP: PageSetup = { pageWidthPt: 612, pageHeightPt: 792, marginPt: 42 };

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSetup(regionCode: string | null): PageSetup {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_SETUP : A4_SETUP;
}
