import type { Preset } from './preset';
import { normalizeSearchText, splitSearchTerms } from './searchText';

/** Searches names and line descriptions. They are normalized once, not for each query. */
export function createPresetSearch(presets: readonly Preset[]): (query: string) => Preset[] {
  const entries = presets.map((preset) => {
    const descriptions = preset.lines.map((line) => line.description);
    return { preset, searchText: normalizeSearchText([preset.name, ...descriptions].join(' ')) };
  });

  return (query) => {
    const terms = splitSearchTerms(query);
    return entries
      .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
      .map(({ preset }) => preset);
  };
}
