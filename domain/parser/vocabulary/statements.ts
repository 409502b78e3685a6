// Phrases about the document as a whole. Leading grammar ("they already", "and a") need not be
// listed: a clause that is left with only function words is dropped.
import {
  createPhraseSet,
  createPhraseTable,
  createWordSet,
  joinAlternatives,
} from '@/domain/parser/phrase';
import type { LineEdit } from '@/domain/parser/token';

const MONEY = '<price>|<number>';
const AMOUNT = '<price>|<number>|<percent>';
const IS = ',|is|was|of|at|@|=|for?';
const PAYER = 'he|she|they|customer|client|homeowner|owner|tenant? has|have? already?';

const TAX = 'tax|taxes|tacks|vat|gst|hst|pst';
const SALES_TAX = `sales|state|local? ${TAX}`;

export const TAX_RATES = createPhraseSet(
  `add|apply|charge|include|with? <percent> for? ${SALES_TAX} rate?`,
  `plus|+|add|apply|charge|include|with? ${SALES_TAX} rate|it? ${IS} ${AMOUNT}`,
  'taxed|taxable at <percent>',
  `plus|add|+ ${SALES_TAX}`,
);

export const LINE_EDITS = createPhraseTable<LineEdit['action']>([
  [
    'exemptFromTax',
    `no|without|zero ${SALES_TAX}`,
    `dont|not charge|add? ${SALES_TAX}`,
    `${PAYER} is|are|theyre? ${TAX} exempt`,
    'is|are? not|non|isnt|arent taxable|taxed',
    'is|are? nontaxable|untaxed|taxfree|taxexempt|exempt',
  ],
  ['limitTaxTo', `only charge? ${TAX}`, `${TAX} only`],
  [
    'remove',
    'scratch|strike|cancel|delete|forget|skip|ignore|disregard that',
    'scratch|strike|cancel|delete|forget|skip|ignore|remove|drop that|the last one|line|item?',
    'take|leave that one? off|out',
    'never mind',
    'nevermind',
  ],
]);

/** Followed by the name of the item: "forget the permit". */
export const NAMED_REMOVALS = createPhraseSet(
  'scratch|strike|cancel|delete|forget|skip|nevermind about? the',
  'never mind the',
  'leave off|out the',
  'actually|wait ,? no|remove|drop the?',
  'actually|wait ,? take off|out the',
);

/** Between a tax phrase and the lines that it names: "8% tax on the parts only". */
export const SCOPE_PREFIXES = createPhraseSet(',? but? only|just? on|for|to the|my?');

export const SCOPE_JOINERS = createWordSet('and or the only');

const DISCOUNT = 'discount|coupon|credit|rebate|promo';

const DISCOUNT_REASONS = createWordSet(`
  repeat returning loyal loyalty new first time firsttime regular senior citizen military veteran
  friend friends family neighbor neighbour referral cash early customer client member contractor
`);
const REASON = joinAlternatives(DISCOUNT_REASONS);

export const DISCOUNTS = createPhraseSet(
  `knock|knocked|taking? ${AMOUNT} off`,
  `take|took|knock|knocked|shave off ${AMOUNT}`,
  `minus|less|subtract|deduct a|the? ${AMOUNT} ${DISCOUNT}?`,
  `${REASON}? and? ${REASON}? ${REASON}? ${DISCOUNT} ${IS} -? ${AMOUNT} off?`,
  `apply? a? ${DISCOUNT}|discounted it|him|her|them? by|of? ${AMOUNT} off?`,
  `apply? a? ${AMOUNT} *? *? *? ${DISCOUNT}`,
  'disc ,? <percent>',
);

export const PARTIAL_DISCOUNT_SCOPES = createPhraseSet(
  'on the? labor|labour|parts|materials only?',
  'the labor|labour|parts|materials only?',
  'labor|labour|parts|materials only|.',
);

/** Words that can follow a discount as part of it. */
export const DISCOUNT_REMARKS = createWordSet(
  ...DISCOUNT_REASONS,
  'being discount coupon total top bill whole job thing everything',
);

const DEPOSIT = 'down? deposit|downpayment|prepayment|advance|payment';
const PAID = 'paid|prepaid|received|collected|venmoed|zelled';
const WAS_PAID = `,|was|is|has? he|she|they? already? been? ${PAID}|taken`;
const GOT = 'got|took|have|made|left|gave|less|minus';
const METHOD = 'cash|check|cheque|card|venmo|zelle|paypal|transfer';

/** `cost` is what the speaker paid for an item, which is an ordinary price. */
export const PAYMENTS = createPhraseTable<'received' | 'unclear' | 'cost'>([
  ['cost', `i|we paid ${MONEY}`, `paid ${MONEY} for|at`],
  [
    'received',
    // The verb comes first: "they already gave me a $200 deposit".
    `${PAYER} ${PAID} me|us? already|upfront|${METHOD}? ,? a|the? ${AMOUNT} ${DEPOSIT}?`,
    `${PAYER} gave|given|handed|sent|left me|us a|the? ${AMOUNT} ${DEPOSIT}?`,
    `${PAYER} ${GOT} a|the|their|his|her? ${MONEY} ${DEPOSIT}`,
    `${PAYER} ${PAID}|${GOT} me|us? a|the? ${DEPOSIT}|check ${IS} ${MONEY}`,
    `${PAYER} put down a? ${DEPOSIT}? of? ${AMOUNT} ${DEPOSIT}?`,
    `${PAYER} put ${AMOUNT} down`,
    `${PAID} so|to far|date ,? ${MONEY}`,
    // The noun comes first: "deposit of $200 received".
    `${DEPOSIT} ${WAS_PAID} ${IS} -? ${MONEY}`,
    `${DEPOSIT} ${IS} ${MONEY} ${WAS_PAID}`,
    // The amount comes first: "less the $200 they paid".
    `less|minus? the? ${MONEY} ${DEPOSIT} ${WAS_PAID}`,
    `less|minus the? ${MONEY} ${PAYER} ${PAID}|gave|put`,
    `less|minus the? ${MONEY} for|from the|their|his|her ${DEPOSIT}`,
    `${MONEY} ${METHOD}? was|is|has? already? been? ${PAID}`,
  ],
  [
    'unclear',
    `${PAYER} paid me? in full`,
    `${PAYER} paid me? half`,
    `${PAYER} paid me? by|in|with? ${METHOD}`,
    `${PAYER} paid a|the deposit`,
    `deposit|downpayment ${IS} ${MONEY}`,
    `${MONEY} deposit|downpayment`,
  ],
]);

/** How and when a payment was made. */
export const PAYMENT_REMARKS = createWordSet(
  METHOD.replaceAll('|', ' '),
  'up front upfront down deposit advance today yesterday last week far toward towards paid',
);

const ASKED = 'require|requires|required|need|needs|needed|want|ask|asking|requested|collect|due';
const PENALTY = 'late|cancellation|restocking';

/** Conditions whose amounts and dates belong in the notes. */
export const PAYMENT_TERMS = createPhraseSet(
  `${ASKED} for? a? ${AMOUNT} deposit|down|upfront|downpayment`,
  `${ASKED} for? ${AMOUNT} up|in front|advance`,
  `${ASKED} for? a deposit of ${AMOUNT}`,
  `${AMOUNT} ${DEPOSIT}|down|upfront ,|is? will? be? ${ASKED}|before|upon|on|at|up|upfront`,
  `${AMOUNT} ${DEPOSIT}|down|upfront to *`,
  `${AMOUNT} up front to|before *`,
  `deposit ${IS} ${AMOUNT} ,|is? will? be? ${ASKED}|to|before|upon|up|upfront`,
  `deposit ${ASKED} ${IS} ${AMOUNT}`,
  'deposit is? due',
  `${MONEY} ${PENALTY} fee|charge after|if|applies|will|per|on|for`,
  `${PENALTY} fee|charge ${IS} ${MONEY} after|if|applies|will`,
  '<percent>|<price> off|discount if|when|next|your',
  'next * *? is? due',
);

/** A priced line with one of these may be money that the client does not owe. */
export const ADJUSTMENT_WORDS = createWordSet(
  '<terms> deposit paid prepaid discount coupon credit refund rebate returned waive',
);
