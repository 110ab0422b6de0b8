import type { Role } from '../src/domain/roles.js';

export const TEST_PASSWORD = 'jangbiro-demo';

interface TestLogin {
  displayName: string;
  companyName: string;
  phone: string;
  email: string;
  roles: Role[];
}

export const TEST_LOGINS = {
  requester: {
    displayName: '김민준',
    companyName: '세진건설(주)',
    phone: '01055500142',
    email: 'minjun@sejin.example',
    roles: ['requester'],
  },
  supplier: {
    displayName: '박상철',
    companyName: '한울중기',
    phone: '01055500217',
    email: 'sangcheol@hanul.example',
    roles: ['supplier'],
  },
  approver: {
    displayName: '이수진',
    companyName: '세진건설(주)',
    phone: '01055500388',
    email: 'soojin@sejin.example',
    roles: ['approver'],
  },
} satisfies Record<Role, TestLogin>;
