export interface SceneProps {
  /** Whether only the middle half is visible. Details at the sides would be cut through. */
  isNarrow: boolean;
}
