/** The number of students whose microphones a teacher can allow at the same time. */
export const MAX_SPEAKERS = 3;
