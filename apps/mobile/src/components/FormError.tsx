import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactElement } from 'react';

import { Banner } from './Banner';

/** Shows an error that belongs to no single field. */
export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Banner tone="error" icon={faCircleExclamation} message={message} /> : null;
}
