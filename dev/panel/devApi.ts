import axios from 'axios';

// The control routes of server/dev/. They are not in openapi.json, which describes the production server.

export interface TestLogin {
  displayName: string;
  companyName: string;
  email: string;
  password: string;
  roles: string[];
}

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface ClockState {
  now: string;
  today: string;
}

const client = axios.create({ baseURL: '/api/dev' });

export const devApi = {
  listLogins: async () => (await client.get<TestLogin[]>('/logins')).data,
  listMessages: async () => (await client.get<InboxMessage[]>('/inbox')).data,
  getClock: async () => (await client.get<ClockState>('/clock')).data,
  advanceClock: async (hours: number) => (await client.post<ClockState>('/clock/advance', { hours })).data,
};
