export async function seedProfiles(now: number): Promise<void> {}
