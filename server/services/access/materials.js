export const attachmentPolicies = {};
