import type { LineKind } from '@/domain/lineItem';
import type { Token } from '@/domain/parser/token';
import { DISTANCE_UNITS, TIME_UNITS } from '@/domain/parser/vocabulary/units';
import { TREATMENT_VERBS } from '@/domain/parser/vocabulary/work';
import {
  getNounClass,
  getSingular,
  getVerb,
  isDuration,
  type NounClass,
} from '@/domain/parser/wordClass';

import { classifyDescription, type DescriptionClass } from './classifyDescription';
import type { Clause } from './clause';
import { selectQuantity } from './selectQuantity';

/** Nearly every job has work in it. If no clause names any, an unlisted first noun does. */
function getOpeningClass(clauses: readonly Clause[]): DescriptionClass | undefined {
  const isWork = ({ tokens, quantities }: Clause): boolean =>
    quantities.some(isDuration) || classifyDescription(tokens) === 'work';
  const isCounted = (clauses[0]?.quantities.length ?? 0) > 0;
  return isCounted || clauses.some(isWork) ? undefined : 'unlisted';
}

/** Returns the class of bare nouns that, after the work of `clause`, are more of that work. */
function getContinuedClass({ content }: Clause): DescriptionClass | undefined {
  if (content.some(({ key }) => getNounClass(key) === 'professional')) return 'unlisted';
  const isTreatment = ({ key }: Token): boolean =>
    TREATMENT_VERBS.has(getVerb(getSingular(key))?.base ?? '');
  return content.some(isTreatment) ? 'surface' : undefined;
}

function classifyKind(clause: Clause, workClass: DescriptionClass | undefined): LineKind {
  const { tokens, content } = clause;
  const hasNoun = (nounClass: NounClass): boolean =>
    content.some(({ key }) => getNounClass(key) === nounClass);
  if (hasNoun('labor')) return 'labor';

  const { unit } = selectQuantity(clause);
  const descriptionClass = classifyDescription(tokens);
  if (unit === 'hr' || unit === 'day') {
    return descriptionClass === 'fee' && hasNoun('rental') ? 'service' : 'labor';
  }
  if (TIME_UNITS.has(unit) || DISTANCE_UNITS.has(unit) || content.length === 0) return 'service';
  return ['work', 'fee', workClass].includes(descriptionClass) ? 'service' : 'material';
}

/** Returns the kind of each clause. "Baseboards" are a service after cleaning, and else goods. */
export function classifyKinds(clauses: readonly Clause[]): LineKind[] {
  let continuedClass: DescriptionClass | undefined;
  return clauses.map((clause, index) => {
    const kind = classifyKind(clause, index === 0 ? getOpeningClass(clauses) : continuedClass);
    continuedClass =
      kind === 'material' ? undefined : (continuedClass ?? getContinuedClass(clause));
    return kind;
  });
}
