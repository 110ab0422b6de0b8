import type { Account } from '@/stores/useSessionStore';

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    displayName: 'Kim Min-jun',
    phone: '01055500142',
    email: 'minjun@sejin.example',
    roles: ['requester', 'supplier'],
    language: 'en',
    companyId: 'company-1',
    company: {
      id: 'company-1',
      name: 'Sejin Construction',
      bizRegNo: '1234567891',
      ownerUserId: 'user-1',
      representativeName: 'Kim Min-jun',
      address: '48 Dongtan-daero, Hwaseong',
      phone: '0315550100',
    },
    allowedActions: ['editCompany', 'inviteApprover', 'inviteRequester'],
    ...overrides,
  };
}
