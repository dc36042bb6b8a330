import { MAX_PAGE_SIZE } from '@frontbench/rules/fields';
import { keepPreviousData } from '@tanstack/react-query';
import { client } from './client';
import { useApiMutation, usePagedQuery } from './hooks';

export function useStudentAttendance(studentId, month) {
  return usePagedQuery(`/students/${studentId}/attendance`, {
    params: { month, limit: MAX_PAGE_SIZE },
  });
}

export function useRegister(sessionId, search) {
  return usePagedQuery(`/sessions/${sessionId}/attendance`, {
    params: { search },
    placeholderData: keepPreviousData,
  });
}

export function useSaveRegister(sessionId) {
  return useApiMutation((marks) => client.put(`/sessions/${sessionId}/attendance`, { marks }), {
    successMessage: 'Register saved',
  });
}
