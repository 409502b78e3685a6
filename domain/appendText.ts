/** Appends `addition` on a new line, unless `text` already has those lines. */
export function appendText(text: string, addition: string): string {
  return `\n${text}\n`.includes(`\n${addition}\n`) ? text : `${text}\n${addition}`.trim();
}
