import { useEffect, useState } from 'react';
import { useIsOnline } from '../api/hooks';
import { useMarkTargetRead } from '../api/notifications';

// Most specific first. studentId is omitted: one screen does not show all of a child's alerts.
const RECORD_PARAM_NAMES = [
  'announcementId',
  'assignmentId',
  'doubtId',
  'invoiceId',
  'materialId',
  'sessionId',
  'submissionId',
  'testId',
  'batchId',
  'courseId',
];

function findRecordId(route) {
  return RECORD_PARAM_NAMES.map((name) => route?.params?.[name]).find(Boolean);
}

/** Marks the notifications about a record as read when any of its screens opens. */
export function useMarkOpenedRecordRead(navigationContainer) {
  const [recordId, setRecordId] = useState();
  const isOnline = useIsOnline();
  const { mutate: markTargetRead } = useMarkTargetRead();

  useEffect(() => {
    const updateRecordId = () => setRecordId(findRecordId(navigationContainer.getCurrentRoute()));
    return navigationContainer.addListener('state', updateRecordId);
  }, [navigationContainer]);

  useEffect(() => {
    if (recordId && isOnline) markTargetRead(recordId);
  }, [recordId, isOnline, markTargetRead]);
}
