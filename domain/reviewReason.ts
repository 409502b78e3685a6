/** Why a line is marked "Check", in the user's words. The keys are stored with the line. */
export const REVIEW_REASONS = {
  missingPrice: 'No price heard',
  missingQuantity: 'No quantity heard',
  missingDescription: 'What is this for?',
  ambiguousNumber: 'Not sure about a number',
  unitPriceOrTotal: 'Price each, or the total?',
  crewRate: 'Rate per person, or for the crew?',
  unitMismatch: 'The price is for another unit',
  otherCurrency: 'Said in another currency',
  savedPrice: 'Your last price',
  repeatedRate: 'Same rate as your other time?',
  roundedNumber: 'A number was rounded',
  overLimit: 'Too big for one line',
  totalMismatch: 'The lines don’t add up to this',
  chargeOrCredit: 'Add this, or take it off?',
  overlappingPrice: 'Already covered by another price?',
  unclearDiscount: 'Not sure about this discount',
  unclearTax: 'Not sure about this tax',
  unclearPayment: 'Not sure what was already paid',
  unclearDueDate: 'Not sure about this due date',
  unclearCorrection: 'Not sure what to take out',
  priceInNote: 'A note, or something to bill?',
  presetCurrency: 'The preset is in another currency',
} as const;

export type ReviewReason = keyof typeof REVIEW_REASONS;
