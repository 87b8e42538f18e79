import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useGetServerNow, useMembership } from '../../../session';
import { createPassFormSchema } from '../form/pass-form-schema';
import type { PassFormValues } from '../form/pass-form-values';

/** A change to one of these can make another invalid, so they are set and validated together. */
const LIMIT_FIELDS = [
  'isStartingNow',
  'startsAt',
  'expiresAt',
  'isUnlimited',
  'maxUses',
  'hasSchedule',
  'schedule',
] as const;

interface PassForm {
  form: UseFormReturn<PassFormValues>;
  values: PassFormValues;
  maxUseLimit: number;
  setLimits: (values: PassFormValues) => void;
}

export function usePassForm(initialValues: PassFormValues): PassForm {
  const { community } = useMembership();
  const getNow = useGetServerNow();
  // An edited pass keeps a limit that it had before the community lowered its maximum.
  const maxUseLimit = Math.max(community.maxPassUses, initialValues.maxUses);

  const form = useForm<PassFormValues>({
    defaultValues: initialValues,
    resolver: zodResolver(
      createPassFormSchema({
        maxUseLimit,
        timeZone: community.timezone,
        getNow,
      }),
    ),
  });
  const values = useWatch({ control: form.control }) as PassFormValues;

  // The community's maximum can change while the form is open.
  useEffect(() => {
    void form.trigger('maxUses');
  }, [form, maxUseLimit]);

  function setLimits(changedValues: PassFormValues): void {
    for (const field of LIMIT_FIELDS) {
      form.setValue(field, changedValues[field], { shouldDirty: true });
    }
    void form.trigger(LIMIT_FIELDS);
  }

  return { form, values, maxUseLimit, setLimits };
}
