export async function seedChats(now: number): Promise<void> {}
