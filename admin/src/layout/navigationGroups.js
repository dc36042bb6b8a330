import {
  IoCloudUploadOutline,
  IoGridOutline,
  IoLibraryOutline,
  IoMegaphoneOutline,
  IoPeopleOutline,
  IoSchoolOutline,
  IoSettingsOutline,
  IoTimeOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import * as fees from '../pages/fees';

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
  { title: 'Fees', links: fees.navigationLinks },
  {
    title: 'Records',
    links: [
      { to: '/deletion-requests', label: 'Deletion requests', icon: IoTrashOutline },
      { to: '/audit-log', label: 'Audit log', icon: IoTimeOutline },
      { to: '/settings', label: 'Settings', icon: IoSettingsOutline },
    ],
  },
];
