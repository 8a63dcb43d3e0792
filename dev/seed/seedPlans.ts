export async function seedPlans(now: number): Promise<void> {}
