import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { ListGroup } from '../../../components';
import {
  useUnpairController,
  useUpdateGate,
} from '../hooks/use-gate-mutations';
import { RECORD_RESET_OPTIONS } from '../record-form';
import { gateFormSchema } from '../schemas';
import { ControllerSection } from './controller-section';
import { DestructiveRow } from './destructive-row';
import { GateFields } from './gate-fields';
import { SettingsForm } from './settings-form';

type Gate = Schemas['Gate'];

function UnpairRow({
  gate,
  controllerId,
}: {
  gate: Gate;
  controllerId: string;
}): ReactElement {
  const { t } = useTranslation('community');

  return (
    <DestructiveRow
      icon="unlink-outline"
      label={t('controller.unpair.label')}
      question={t('controller.unpair.question')}
      consequences={t('controller.unpair.consequences', { name: gate.name })}
      mutation={useUnpairController(gate, controllerId)}
    />
  );
}

interface GateEditorProps {
  gate: Gate;
  deletion: UseMutationResult<unknown, Error, void>;
}

export function GateEditor({ gate, deletion }: GateEditorProps): ReactElement {
  const { t } = useTranslation('community');
  const update = useUpdateGate(gate.id);
  const form = useForm({
    resolver: zodResolver(gateFormSchema),
    values: { name: gate.name, openSeconds: gate.openSeconds },
    resetOptions: RECORD_RESET_OPTIONS,
  });

  return (
    <SettingsForm title={gate.name} form={form} update={update}>
      <ControllerSection gate={gate} />
      <GateFields control={form.control} />
      <ListGroup>
        {gate.controllerId ? (
          <UnpairRow gate={gate} controllerId={gate.controllerId} />
        ) : null}
        <DestructiveRow
          icon="trash-outline"
          label={t('gate.delete.label')}
          question={t('gate.delete.question', { name: gate.name })}
          consequences={t('gate.delete.consequences')}
          mutation={deletion}
        />
      </ListGroup>
    </SettingsForm>
  );
}
