import { useStore } from 'zustand';
import { getAuthStore, type AuthState } from '@/stores/authStore';
import { useAdapters } from './useAdapters';

/** Returns the session and its actions, in any state. Screens of a signed-in role mostly need useWorkspace instead. */
export function useAuth(): AuthState {
  return useStore(getAuthStore(useAdapters()));
}
