import { useDispatch, useSelector } from 'react-redux';

import type { Settings } from '@/lib/domain/settings/settings';
import { updateSettings } from '@/lib/store/settings';
import type { AppDispatch, RootState } from '@/lib/store/store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** One setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[key]);
  return [value, (newValue) => dispatch(updateSettings({ [key]: newValue }))];
}
