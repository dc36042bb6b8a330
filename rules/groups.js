import { z } from 'zod';
import { idField, nameField } from './fields.js';

export const MIN_PEER_ATTEMPTS = 3;
export const MAX_GROUP_SIZE = 2000;
export const MAX_SPLIT_GROUPS = 500;

const GROUP_COUNT_MESSAGE = `Enter a whole number, from 1 to ${MAX_SPLIT_GROUPS}.`;

export const groupSchema = z.object({
  name: nameField,
  studentIds: z
    .array(idField, 'Choose at least one student.')
    .min(1, 'Choose at least one student.')
    .max(MAX_GROUP_SIZE, `A group can have up to ${MAX_GROUP_SIZE} students.`),
});

export const splitGroupsSchema = z.object({
  groupCount: z
    .int(GROUP_COUNT_MESSAGE)
    .min(1, GROUP_COUNT_MESSAGE)
    .max(MAX_SPLIT_GROUPS, GROUP_COUNT_MESSAGE),
});
