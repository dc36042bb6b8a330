export async function seedClassroom() {}
