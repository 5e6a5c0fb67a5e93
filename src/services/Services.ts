export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface BackButton {
  /** The newest listener runs first and consumes the press. Returns the function that removes it. */
  addListener(listener: () => void): () => void;
}

/** Every device capability that the app uses. An entry point passes one implementation to `App`. */
export interface Services {
  haptics: Haptics;
  backButton: BackButton;
}
