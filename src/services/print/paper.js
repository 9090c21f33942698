const POINTS_PER_MILLIMETER = 72 / 25.4;

/**
 * Lengths are millimetres. A roll has no height of its own; `height` is its length in a PDF.
 * `maxSizeCount` is how many size columns fit across.
 */
const PAPERS = {
  '58mm': { isRoll: true, width: 58, height: 297, margin: 5, fontSize: 10, maxSizeCount: 5 },
  '80mm': { isRoll: true, width: 80, height: 297, margin: 4, fontSize: 12, maxSizeCount: 7 },
  a5: { isRoll: false, width: 148, height: 210, margin: 10, fontSize: 11, maxSizeCount: 12 },
  a4: { isRoll: false, width: 210, height: 297, margin: 15, fontSize: 13, maxSizeCount: 16 },
  letter: {
    isRoll: false,
    width: 215.9,
    height: 279.4,
    margin: 15,
    fontSize: 13,
    maxSizeCount: 16,
  },
};

export const getPaper = paperSize => PAPERS[paperSize];

export const isRollPaper = paperSize => PAPERS[paperSize].isRoll;

/** Returns the PDF page size in points. */
export function getPageSize(paperSize) {
  const { width, height } = PAPERS[paperSize];
  return {
    width: Math.round(width * POINTS_PER_MILLIMETER),
    height: Math.round(height * POINTS_PER_MILLIMETER),
  };
}
