/** A browser shows notices inside the app only. */
export async function showOnPhone(): Promise<void> {}
