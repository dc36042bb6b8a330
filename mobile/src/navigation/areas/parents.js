import { CHAT_ROLES } from '@frontbench/rules/chat';

export const screens = [
  {
    name: 'ParentHome',
    path: 'home',
    roles: ['parent'],
    load: () => require('../../screens/parents/ParentHomeScreen'),
  },
  {
    name: 'LinkChild',
    path: 'link-child',
    roles: ['parent'],
    load: () => require('../../screens/parents/LinkChildScreen'),
  },
  {
    name: 'ParentLinks',
    path: 'profile/family',
    roles: ['student'],
    load: () => require('../../screens/parents/LinkedParentsScreen'),
  },
  {
    name: 'ParentLinks',
    path: 'profile/family',
    roles: ['parent'],
    load: () => require('../../screens/parents/LinkedChildrenScreen'),
  },
  {
    name: 'Chats',
    path: 'chats',
    roles: CHAT_ROLES,
    load: () => require('../../screens/chat/ChatsScreen'),
  },
  {
    name: 'NewChat',
    path: 'new-chat',
    roles: CHAT_ROLES,
    load: () => require('../../screens/chat/NewChatScreen'),
  },
  {
    name: 'ChatThread',
    path: 'chats/:threadId',
    roles: CHAT_ROLES,
    load: () => require('../../screens/chat/ChatThreadScreen'),
  },
];

export const backgroundTasks = [
  {
    name: 'ChatListener',
    roles: CHAT_ROLES,
    load: () => require('../../components/chat/ChatListener'),
  },
];

export const notificationTargets = {
  parentLink: () => ['ParentLinks'],
  child: (studentId) => ['ParentHome', { studentId }],
  chat: (threadId) => ['ChatThread', { threadId }],
};
