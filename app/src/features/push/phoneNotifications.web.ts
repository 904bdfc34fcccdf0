/** A browser shows notices inside the app only. */
export async function showOnPhone(): Promise<void> {}

export async function clearFromPhone(): Promise<void> {}
