export async function seedParents() {}
