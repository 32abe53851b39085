import { systemFileSharer, type FileSharer } from './fileSharer';
import { authSessionPlatformAuth, type PlatformAuth } from './platformAuth';

export interface AccountServices {
  platformAuth: PlatformAuth;
  fileSharer: FileSharer;
}

export function createAccountServices(): AccountServices {
  return { platformAuth: authSessionPlatformAuth, fileSharer: systemFileSharer };
}
