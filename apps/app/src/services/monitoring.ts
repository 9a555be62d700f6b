/** Reports crashes and slow screens, with the user's id and nothing else about them. */
export interface Monitoring {
  /** `route` is the current screen's pattern, such as "/(app)/money/limits", with no parameter values. */
  setRoute(route: string): void;
  /** For an error that a boundary has caught. Uncaught errors are reported without a call. */
  reportError(error: unknown): void;
}
