import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ListRow, Stepper } from '../../../components';
import { useIsRowStacked } from '../hooks/use-is-row-stacked';

interface StepperRowProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
  title: string;
  subtitle: string;
  range: { min: number; max: number };
}

export function StepperRow<Values extends FieldValues>({
  control,
  name,
  title,
  subtitle,
  range,
}: StepperRowProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const isStacked = useIsRowStacked(title);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      error={fieldState.error?.message}
      isStacked={isStacked}
      trailing={
        <Stepper
          label={title}
          value={field.value}
          onChange={field.onChange}
          {...range}
        />
      }
    />
  );
}
