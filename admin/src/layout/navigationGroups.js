import {
  IoCalendarNumberOutline,
  IoCloudUploadOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoLibraryOutline,
  IoMegaphoneOutline,
  IoPeopleOutline,
  IoSchoolOutline,
  IoSettingsOutline,
  IoTimeOutline,
  IoTrashOutline,
  IoTrendingUpOutline,
  IoWalletOutline,
} from 'react-icons/io5';

export const navigationGroups = [
  {
    title: 'Institute',
    links: [
      { to: '/', label: 'Overview', icon: IoGridOutline },
      { to: '/people', label: 'People', icon: IoPeopleOutline },
      { to: '/roster-import', label: 'Roster import', icon: IoCloudUploadOutline },
      { to: '/courses', label: 'Courses', icon: IoLibraryOutline },
      { to: '/batches', label: 'Batches', icon: IoSchoolOutline },
      { to: '/announcements', label: 'Announcements', icon: IoMegaphoneOutline },
    ],
  },
  {
    title: 'Fees',
    links: [
      { to: '/fees/invoices', label: 'Invoices', icon: IoDocumentTextOutline },
      { to: '/fees/payments', label: 'Payments', icon: IoWalletOutline },
      { to: '/fees/plans', label: 'Fee plans', icon: IoCalendarNumberOutline },
      { to: '/fees/reports', label: 'Fee reports', icon: IoTrendingUpOutline },
    ],
  },
  {
    title: 'Records',
    links: [
      { to: '/deletion-requests', label: 'Deletion requests', icon: IoTrashOutline },
      { to: '/audit-log', label: 'Audit log', icon: IoTimeOutline },
      { to: '/settings', label: 'Settings', icon: IoSettingsOutline },
    ],
  },
];
