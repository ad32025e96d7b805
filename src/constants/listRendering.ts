/** FlatList settings for the Saved and Reminders lists. */
export const LIST_RENDERING = {
  /** One viewport on a regular phone. */
  initialNumToRender: 8,
  /** A batch cannot be interrupted, so a tap waits for it. */
  maxToRenderPerBatch: 3,
  /** Viewports kept mounted, the visible one included. The default is 21. */
  windowSize: 5,
};
