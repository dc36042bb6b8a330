import { client } from './client';

export const postAnnouncement = (values) => client.post('/announcements', values);
export const editAnnouncement = (id, values) => client.put(`/announcements/${id}`, values);
export const deleteAnnouncement = (id) => client.delete(`/announcements/${id}`);
