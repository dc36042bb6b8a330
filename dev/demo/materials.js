export async function seedMaterials() {}
