import { useUnreadChatCount } from '../api/chat';

const TABS = {
  Home: { label: 'Home', icon: 'home' },
  ParentHome: { label: 'Home', icon: 'home' },
  Today: { label: 'Today', icon: 'today' },
  Batches: { label: 'Batches', icon: 'library' },
  Doubts: { label: 'Doubts', icon: 'help-circle' },
  Performance: { label: 'Performance', icon: 'stats-chart' },
  Chats: { label: 'Chat', icon: 'chatbubbles' },
  Fees: { label: 'Fees', icon: 'wallet' },
  Profile: { label: 'Profile', icon: 'person' },
};

const STAFF_TAB_NAMES = ['Today', 'Batches', 'Doubts', 'Chats', 'Profile'];

export const TAB_NAMES_BY_ROLE = {
  student: ['Home', 'Batches', 'Doubts', 'Performance', 'Profile'],
  parent: ['ParentHome', 'Chats', 'Fees', 'Profile'],
  teacher: STAFF_TAB_NAMES,
  admin: STAFF_TAB_NAMES,
};

export function useTabAppearance(name, isActive) {
  const { label, icon } = TABS[name];
  const unreadChatCount = useUnreadChatCount();
  return {
    label,
    icon: isActive ? icon : `${icon}-outline`,
    unreadCount: name === 'Chats' ? unreadChatCount : 0,
  };
}
