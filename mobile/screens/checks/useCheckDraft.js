import { useLocalValue } from '@/hooks/store/useLocalValue';

/**
 * Holds the unsigned results of `phase` on this device, whoever entered them. Results stored on
 * another date than `businessDate` are ignored.
 */
export function useCheckDraft(phase, businessDate) {
  const { value, setValue, loader } = useLocalValue(`checkDraft:${phase}`);

  function getDraft(storedValue) {
    return storedValue?.businessDate === businessDate ? storedValue.draft : {};
  }

  function setResult(itemId, result) {
    setValue((current) => ({ businessDate, draft: { ...getDraft(current), [itemId]: result } }));
  }

  return { draft: getDraft(value), setResult, clearDraft: () => setValue(null), loader };
}
