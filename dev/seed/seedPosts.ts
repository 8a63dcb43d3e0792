export async function seedPosts(now: number): Promise<void> {}
