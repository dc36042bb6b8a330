export async function seedFees() {}
