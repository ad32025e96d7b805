import type { PermissionStatus } from '../src/services/types';

export interface FakePermission {
  status: PermissionStatus;
  /** What the user answers when the system prompt is shown. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

/** Prompts only while the status is undetermined, as the systems do. */
export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'undetermined') {
        permission.promptCount++;
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
