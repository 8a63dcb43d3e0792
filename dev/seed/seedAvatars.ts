export async function seedAvatars(now: number): Promise<void> {}
