import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { ApiError } from '../api/errors';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that shows a failed submit beside the field that `fieldsByErrorCode` names,
 * and otherwise as the form's `root` error.
 */
export function useSubmitError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByErrorCode: Record<string, FieldPath<Values>> = {},
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  return (error) => {
    const fieldName = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
    setError(fieldName ?? 'root', { message: getErrorMessage(error) });
  };
}
