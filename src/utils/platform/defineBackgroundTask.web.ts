/** A browser runs no task for a closed page. */
export function defineBackgroundTask(): void {}
