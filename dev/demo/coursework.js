export async function seedCoursework() {}
