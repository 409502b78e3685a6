/** The scroll and keyboard behavior of every FlashList. */
export const LIST_BEHAVIOR_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  onEndReachedThreshold: 1,
  // Scroll anchoring would hide a new row at the top.
  maintainVisibleContentPosition: { disabled: true },
} as const;
