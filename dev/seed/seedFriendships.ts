export async function seedFriendships(now: number): Promise<void> {}
