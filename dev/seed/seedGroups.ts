export async function seedGroups(now: number): Promise<void> {}
