export async function seedCalls(now: number): Promise<void> {}
