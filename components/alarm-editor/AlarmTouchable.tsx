import { useState } from 'react';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { AlarmKind } from '@/lib/domain/alarms/alarm';

import { AlarmSheet } from './AlarmSheet';

interface AlarmTouchableProps extends Omit<TouchableProps, 'role' | 'onPress'> {
  kind: AlarmKind;
}

/** A control of any appearance that opens the editor of the alarm `kind`. */
export function AlarmTouchable({ kind, ...props }: AlarmTouchableProps) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <>
      <Touchable role="button" onPress={() => setIsEditorOpen(true)} {...props} />
      {isEditorOpen && <AlarmSheet kind={kind} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}
