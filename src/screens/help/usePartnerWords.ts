import { useMemo } from 'react';
import { getPartnerWords, type PartnerWords } from '../../domain/help/partnerWords';
import { useAppState } from '../../store/hooks';
import { selectConstraints } from '../../store/selectors';

export function usePartnerWords(): PartnerWords {
  const careItems = useAppState((state) => state.careItems);
  const constraints = useAppState(selectConstraints);
  return useMemo(() => getPartnerWords(careItems, constraints), [careItems, constraints]);
}
