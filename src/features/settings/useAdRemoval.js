import { useMutation, useQuery } from '@tanstack/react-query';
import { showToast } from '../../services/toast';
import { updateSettings } from './settingsStore';

const MESSAGES = {
  confirmed: 'Ads removed. Thank you',
  pending: 'Your purchase is pending. Once it is approved, tap Restore purchase',
  none: 'The store has no purchase for this account',
};

// The store is the authority: the device only copies what it confirms, or what it says is not owned.
function follow({ status }) {
  if (status === 'confirmed' || status === 'none')
    updateSettings({ adsRemoved: status === 'confirmed' });
  if (MESSAGES[status]) showToast(MESSAGES[status]);
}

export function useAdRemoval(billing) {
  const product = useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct() });
  const request = useMutation({
    mutationFn: (action) => billing[action](),
    onSuccess: follow,
    onError: () => showToast("The store couldn't finish that. Try again later"),
  });

  return {
    price: product.data?.price,
    underWay: request.isPending ? request.variables : undefined,
    purchase: () => request.mutate('purchase'),
    restore: () => request.mutate('restore'),
  };
}
