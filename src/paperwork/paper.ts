export const PAPER_SIZES = {
  A4: { widthPt: 595, heightPt: 842 },
  Letter: { widthPt: 612, heightPt: 792 },
};
export type Paper = keyof typeof PAPER_SIZES;

export const PAGE_MARGIN_PT = 36;

/** `hasCssMargins` is false where the print engine applies PAGE_MARGIN_PT itself. */
export type PageSetup = { paper: Paper; hasCssMargins: boolean };

/** ISO 3166 codes of the regions that use US Letter. */
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'PR', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'SV', 'VE', 'BZ'];

export function getDefaultPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? 'Letter' : 'A4';
}
