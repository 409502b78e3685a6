import isEqual from 'lodash/isEqual';

import type { DocumentFields, LineEdit, TokenOf, Tokens } from '@/domain/parser/token';
import { isEmptyWord } from '@/domain/parser/wordClass';
import type { ReviewReason } from '@/domain/reviewReason';

type StatementToken = TokenOf<'statement'>;

/** A second, different value for one of these fields is flagged and not applied. */
const CONFLICT_REASONS: [keyof DocumentFields, ReviewReason][] = [
  ['discount', 'unclearDiscount'],
  ['taxRate', 'unclearTax'],
  ['amountPaidMinor', 'unclearPayment'],
  ['dueDate', 'unclearDueDate'],
];

function hasBareEdit({ lineEdit }: StatementToken, action: LineEdit['action']): boolean {
  return lineEdit?.action === action && lineEdit.keys.length === 0;
}

/** Lists the statements, without those that are taken back at once: "10% off, scratch that". */
function listStatements(tokens: Tokens): StatementToken[] {
  const statements: StatementToken[] = [];
  let followsStatement = false;
  for (const token of tokens) {
    if (token.type !== 'statement') {
      followsStatement &&= token.type === 'break' || isEmptyWord(token);
      continue;
    }
    const isRemoval = hasBareEdit(token, 'remove');
    if (isRemoval && followsStatement) statements.pop();
    else statements.push(token);
    followsStatement = !isRemoval;
  }
  return statements;
}

/** "No tax" before or after all the items is about the document, unless a rate is stated. */
function widenTaxExemption(statements: StatementToken[], tokens: Tokens): StatementToken[] {
  const exemptions = statements.filter((statement) => hasBareEdit(statement, 'exemptFromTax'));
  const [exemption] = exemptions;
  if (!exemption || exemptions.length > 1 || statements.some(({ fields }) => fields?.taxRate)) {
    return statements;
  }
  const index = tokens.indexOf(exemption);
  const hasPrice = (part: Tokens): boolean => part.some(({ type }) => type === 'price');
  const isBetweenItems = hasPrice(tokens.slice(0, index)) && hasPrice(tokens.slice(index));
  if (isBetweenItems || tokens[index - 1]?.text === '(') return statements;
  return statements.map((statement) =>
    statement === exemption
      ? { ...statement, lineEdit: undefined, fields: { taxRate: 0 } }
      : statement,
  );
}

/** Returns the statements that stand, and the fields that they set. */
export function resolveStatements(tokens: Tokens): {
  fields: DocumentFields;
  statements: StatementToken[];
} {
  const fields: DocumentFields = {};
  const statements = widenTaxExemption(listStatements(tokens), tokens).map((statement) => {
    const stated = statement.fields ?? {};
    const conflict = CONFLICT_REASONS.find(
      ([name]) => name in stated && name in fields && !isEqual(stated[name], fields[name]),
    );
    if (conflict) return { ...statement, reviewReason: conflict[1] };
    Object.assign(fields, stated);
    return statement;
  });
  return { fields, statements };
}
