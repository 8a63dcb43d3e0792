export async function seedReports(now: number): Promise<void> {}
