import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRiderLocation } from '../location/LocationProvider';
import { fetchPlan } from './fetchPlan';
import { BLANK_FORM, HERE, readForm } from './planForm';

const mutationKey = ['plan'];

// The form and its answer. Any edit clears the answer, so that the two always belong together.
export function usePlanner() {
  const { api, serverClock } = useServices();
  const { permission, position } = useRiderLocation();
  const [entered, setEntered] = useState(BLANK_FORM);
  const [problem, setProblem] = useState();
  const plan = useMutation({ mutationKey, mutationFn: (request) => fetchPlan(api, request) });

  const usable = (end) => (end === HERE && permission !== 'granted' ? null : end);
  const form = { ...entered, from: usable(entered.from), to: usable(entered.to) };

  function edit(changes) {
    setEntered((before) => ({ ...before, ...changes }));
    setProblem(undefined);
    plan.reset();
  }

  function submit() {
    const read = readForm(form, position, serverClock.now());
    setProblem(read.problem);
    if (read.request) plan.mutate(read.request);
    else plan.reset();
  }

  return {
    form,
    edit,
    directTo: (to) => edit({ ...BLANK_FORM, to }),
    submit,
    problem,
    isIdle: plan.isIdle && !problem,
    isPending: plan.isPending,
    error: plan.error,
    itineraries: plan.data,
  };
}

export function usePlannedItinerary(id) {
  const answers = useMutationState({
    filters: { mutationKey, status: 'success' },
    select: ({ state }) => state.data,
  });
  return answers.flat().findLast((itinerary) => itinerary.id === id);
}
