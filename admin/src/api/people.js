import { client } from './client';

export const createPerson = (values) => client.post('/users', values);
export const updatePerson = (personId, values) => client.put(`/users/${personId}`, values);
export const changeRole = (personId, values) => client.put(`/users/${personId}/role`, values);
export const suspendPerson = (personId) => client.put(`/users/${personId}/suspension`);
export const restorePerson = (personId) => client.delete(`/users/${personId}/suspension`);
export const resendInvitation = (personId) => client.post(`/users/${personId}/invitation`);
export const erasePerson = (personId) => client.post(`/users/${personId}/erase`);

export const linkParent = (values) => client.post('/office/parent-links', values);
export const issueInviteCode = (studentId) => client.post('/parent-links', { studentId });
export const approveParentLink = (linkId) => client.post(`/parent-links/${linkId}/approve`);
export const removeParentLink = (linkId) => client.delete(`/parent-links/${linkId}`);
