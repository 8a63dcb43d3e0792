export async function seedRanking(now: number): Promise<void> {}
