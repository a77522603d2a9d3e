import { useForm, type UseFormReturn } from 'react-hook-form';

export type ListNameFormState = UseFormReturn<{ name: string }>;

/** Call this outside the sheet that shows the form, so that closing the sheet keeps the text. */
export function useListNameForm(name = ''): ListNameFormState {
  return useForm({ values: { name }, resetOptions: { keepDirtyValues: true } });
}
