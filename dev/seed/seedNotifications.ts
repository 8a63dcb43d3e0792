export async function seedNotifications(now: number): Promise<void> {}
