/** Rejection handler for work whose failure has no effect on the user's data, such as clean-up. */
export function ignoreError(): void {}
