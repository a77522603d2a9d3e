import { readResponse } from '../api/client';
import type { MailPurpose } from '../navigation/types';
import { useLanguage } from './useFormatter';
import { useServices } from './useServices';

/** Returns a function that has the server send a confirmation, sign-in or password reset mail. */
export function useRequestMail(): (purpose: MailPurpose, email: string) => Promise<void> {
  const { publicApi } = useServices();
  const language = useLanguage();

  return async (purpose, email) => {
    if (purpose === 'sign_up') {
      await readResponse(publicApi.POST('/auth/register', { body: { email, language } }));
    } else {
      await readResponse(publicApi.POST('/auth/link', { body: { email, language, purpose } }));
    }
  };
}
