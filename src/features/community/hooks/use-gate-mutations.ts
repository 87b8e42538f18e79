import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';

import { type BodyOf, type Schemas, useApi } from '../../../api';
import { useServices } from '../../../services';
import { useMembership } from '../../../session';

type Gate = Schemas['Gate'];
type GateListUpdate = (gates: Gate[]) => Gate[];

function useUpdateCachedGates(): (update: GateListUpdate) => Promise<void> {
  const queryClient = useQueryClient();
  const { communityId } = useMembership();
  const queryKey = [communityId, 'gates'];

  return async (update) => {
    // A poll that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Gate[]>(
      queryKey,
      (gates) => gates && update(gates),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

function upsertGate(gates: Gate[], savedGate: Gate): Gate[] {
  return gates.some(({ id }) => id === savedGate.id)
    ? gates.map((gate) => (gate.id === savedGate.id ? savedGate : gate))
    : [...gates, savedGate];
}

/** A mutation whose result replaces the gate in the cached list. */
function useGateMutation<Input>(
  mutationFn: (input: Input) => Promise<Gate>,
): UseMutationResult<Gate, Error, Input> {
  const updateCachedGates = useUpdateCachedGates();

  return useMutation({
    mutationFn,
    onSuccess: (gate) => updateCachedGates((gates) => upsertGate(gates, gate)),
  });
}

export function useCreateGate(): UseMutationResult<
  Gate,
  Error,
  BodyOf<'/gates', 'post'>
> {
  const api = useApi();
  const { crypto } = useServices();
  // Every attempt sends the same id, so that a retry cannot create a second gate.
  const [gateId] = useState(() => crypto.createUuid());

  return useGateMutation(async (body) => {
    const gate = await api.post('/gates', { body: { ...body, id: gateId } });
    // A retry returns the gate with the values of the first stored attempt.
    const hasSubmittedValues =
      gate.name === body.name && gate.openSeconds === body.openSeconds;
    return hasSubmittedValues
      ? gate
      : api.patch('/gates/{gateId}', { params: { path: { gateId } }, body });
  });
}

export function useUpdateGate(
  gateId: string,
): UseMutationResult<Gate, Error, BodyOf<'/gates/{gateId}', 'patch'>> {
  const api = useApi();
  return useGateMutation((body) =>
    api.patch('/gates/{gateId}', { params: { path: { gateId } }, body }),
  );
}

/** The mutation's input is the pairing code. */
export function usePairController(
  gateId: string,
): UseMutationResult<Gate, Error, string> {
  const api = useApi();
  return useGateMutation((pairingCode) =>
    api.post('/controllers/pair', { body: { gateId, pairingCode } }),
  );
}

export function useUnpairController(
  gate: Gate,
  controllerId: string,
): UseMutationResult<Gate, Error, void> {
  const api = useApi();
  return useGateMutation(async () => {
    await api.delete('/controllers/{controllerId}', {
      params: { path: { controllerId } },
    });
    return { ...gate, controllerId: null, controller: null };
  });
}

export function useDeleteGate(
  gateId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const updateCachedGates = useUpdateCachedGates();

  return useMutation({
    mutationFn: () =>
      api.delete('/gates/{gateId}', { params: { path: { gateId } } }),
    onSuccess: () =>
      updateCachedGates((gates) => gates.filter(({ id }) => id !== gateId)),
  });
}
