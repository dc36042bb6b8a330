import { client } from './client';

export const refreshConcerns = () => client.post('/office/concerns/refresh');
