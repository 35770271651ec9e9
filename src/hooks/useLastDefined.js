import { useState } from 'react';

// The value, or the last one seen in the same scope while there is none.
export function useLastDefined(value, scope) {
  const [held, setHeld] = useState({ value, scope });
  if (value && (value !== held.value || scope !== held.scope)) setHeld({ value, scope });
  return value ?? (held.scope === scope ? held.value : undefined);
}
