export async function seedStories(now: number): Promise<void> {}
