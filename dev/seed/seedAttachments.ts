export async function seedAttachments(now: number): Promise<void> {}
