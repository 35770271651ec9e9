import { useDevSettings } from '../devSettings';

function storeAnswer() {
  const { purchaseOutcome } = useDevSettings.getState();
  if (purchaseOutcome === 'failed') throw new Error('The store could not be reached');
  return purchaseOutcome;
}

/** A store that takes no money, and answers at once as the dev panel tells it to. */
export const localBilling = {
  getProduct: async () => ({ title: 'Remove ads', price: '£2.99' }),

  async purchase() {
    const status = storeAnswer();
    if (status === 'confirmed') useDevSettings.setState({ ownsProduct: true });
    return { status };
  },

  async restore() {
    storeAnswer();
    return { status: useDevSettings.getState().ownsProduct ? 'confirmed' : 'none' };
  },
};
