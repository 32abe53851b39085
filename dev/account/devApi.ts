import axios from 'axios';

import type { Provider } from '@/api/generated/api';
import type { PlatformCredential } from '@/services/account/platformAuth';
import type { Credentials } from '@/services/tokenStore';

import { DEV_API_URL } from '../apiUrl';

export interface InboxMessage {
  recipient: string;
  link: string;
  code: string;
}

export interface DevSessionRequest {
  email: string;
  tier: 'free' | 'pro' | 'max';
  hasHistory: boolean;
}

const http = axios.create({ baseURL: `${DEV_API_URL}/dev`, timeout: 60_000 });

export async function createDevSession(request: DevSessionRequest): Promise<Credentials> {
  return (await http.post<Credentials>('/sessions', request)).data;
}

export async function listInboxMessages(): Promise<InboxMessage[]> {
  return (await http.get<InboxMessage[]>('/inbox')).data;
}

export async function createPlatformCredential(provider: Provider): Promise<PlatformCredential> {
  return (await http.post<PlatformCredential>(`/platform-credentials/${provider}`)).data;
}
