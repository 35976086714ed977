import { useServices } from '@/services/services';
import { getDeviceProfile } from '@/services/session/device-profile';

export function useSendCode(): (email: string) => Promise<void> {
  const { api } = useServices();
  return (email) => api.account.requestCode({ email, language: getDeviceProfile().uiLanguage });
}
